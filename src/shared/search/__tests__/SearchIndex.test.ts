import { SearchIndex } from '..';

function searchTexts(texts: string[], query: string) {
  return new SearchIndex<string>((text) => [text]).search(texts, query);
}

test.each([
  ['patil', 'पाटील'],
  ['paatil', 'पाटील'],
  ['शिंदे', 'Shinde'],
  ['sinde', 'शिंदे'],
  ['deshmukh', 'देशमुख'],
  ['bhosle', 'भोसले'],
  ['Bhosale', 'Bhosle'],
  ['gaikwad', 'गायकवाड'],
  ['chavan', 'चव्हाण'],
  ['choudhary', 'चौधरी'],
  ['pawar', 'पवार'],
  ['laxman', 'लक्ष्मण'],
  ['deepak', 'दीपक'],
  ['pooja', 'पूजा'],
  ['krishna', 'कृष्णा'],
  ['sambhaji', 'संभाजी'],
  ['dnyaneshwar', 'ज्ञानेश्वर'],
  ['gyaneshwar', 'ज्ञानेश्वर'],
  ['vitthal', 'विठ्ठल'],
  ['zende', 'झेंडे'],
  ['fule', 'फुले'],
  ['baburao', 'बाबूराव'],
  ['koregaon', 'कोरेगाव'],
  ['पाटिल', 'पाटील'],
  ['zakir', '\u095bाकिर'],
  ['karhad', 'कर्\u200dहाड'],
  ['युरिया', 'Urea'],
  ['सोयाबीन', 'Soybean'],
  ['क्लोरपायरीफॉस', 'Chlorpyrifos 20 EC'],
  ['im77', 'IM-77'],
  ['३२१०', '+919876543210'],
  ['098765 43210', '+919876543210'],
  ['ಗೌಡ', 'ರಾಜು ಗೌಡ'],
])('query %s finds %s', (query, text) => {
  expect(searchTexts([text, 'Sunita Jadhav'], query)).toEqual([text]);
});

test.each([
  ['pawar', 'पाटील'],
  ['til', 'Patil'],
  ['sunil', 'Anil'],
  ['a.*', 'Ramesh'],
  ['4533', '45 33'],
])('query %s does not find %s', (query, text) => {
  expect(searchTexts([text], query)).toEqual([]);
});

test('every prefix of a name finds it', () => {
  const name = 'Deepak Choudhary Koregaon';
  const prefixes = Array.from(name, (_, index) => name.slice(0, index + 1));

  expect(prefixes.filter((prefix) => searchTexts([name], prefix).length === 0)).toEqual([]);
});

test('requires every word of the query, in any order', () => {
  const texts = ['Ramesh Patil', 'Suresh Patil', 'Ramesh Shinde'];

  expect(searchTexts(texts, 'पाटील ram')).toEqual(['Ramesh Patil']);
});

test('lists matches spelled as typed before those that sound alike', () => {
  expect(searchTexts(['Rohit', 'रमेश', 'Raju'], 'ra')).toEqual(['रमेश', 'Raju', 'Rohit']);
});

test('a blank query returns the items without indexing them', () => {
  const getFields = jest.fn((text: string) => [text]);
  const texts = ['Ramesh'];

  expect(new SearchIndex(getFields).search(texts, ' ')).toBe(texts);
  expect(getFields).not.toHaveBeenCalled();
});

test('indexes a list once for successive queries', () => {
  const getFields = jest.fn((text: string) => [text]);
  const index = new SearchIndex(getFields);
  const texts = ['Ramesh'];

  index.search(texts, 'r');
  index.search(texts, 'ra');

  expect(getFields).toHaveBeenCalledTimes(1);
});

test('finds an edited item by its new text only', () => {
  const index = new SearchIndex<{ name: string }>(({ name }) => [name, null]);
  index.search([{ name: 'Ramesh' }], 'ramesh');
  const editedItems = [{ name: 'Suresh' }];

  expect(index.search(editedItems, 'suresh')).toEqual(editedItems);
  expect(index.search(editedItems, 'ramesh')).toEqual([]);
});
