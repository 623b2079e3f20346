import { getInitial } from '../Avatar/getInitial';

test.each([
  [' ramesh patil', 'R'],
  ['रमेश', 'र'],
  ['सुनीता', 'सु'],
  ['ज्ञानेश्वर', 'ज्ञा'],
  ['अंकुश', 'अ'],
  ['', ''],
])('the initial of "%s" is "%s"', (name, expectedInitial) => {
  expect(getInitial(name)).toBe(expectedInitial);
});
