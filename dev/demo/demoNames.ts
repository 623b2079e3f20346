/** Demo data: common names, combined at random. Each pair is Devanagari and Latin. */
function splitPairs(text: string): [string, string][] {
  return text.split(/,\s*/).map((pair) => pair.split('/') as [string, string]);
}

export const GIVEN_NAMES = splitPairs(`रमेश/Ramesh, सुनीता/Sunita, गणेश/Ganesh, विठ्ठल/Vitthal,
  संजय/Sanjay, आशा/Asha, दत्तात्रय/Dattatray, बाळासाहेब/Balasaheb, ज्ञानेश्वर/Dnyaneshwar,
  मंगल/Mangal, प्रकाश/Prakash, तुकाराम/Tukaram, संतोष/Santosh, कविता/Kavita, नामदेव/Namdev,
  अशोक/Ashok, शिवाजी/Shivaji, लक्ष्मण/Laxman, वैशाली/Vaishali, सचिन/Sachin, पांडुरंग/Pandurang,
  महादेव/Mahadev, राहुल/Rahul, सविता/Savita, अनिल/Anil, भाऊसाहेब/Bhausaheb, किरण/Kiran`);

export const SURNAMES = splitPairs(`पाटील/Patil, जाधव/Jadhav, शिंदे/Shinde, पवार/Pawar, मोरे/More,
  गायकवाड/Gaikwad, चव्हाण/Chavan, कदम/Kadam, देशमुख/Deshmukh, भोसले/Bhosale, काळे/Kale,
  थोरात/Thorat, सावंत/Sawant, माने/Mane, शेळके/Shelke, वाघ/Wagh, निंबाळकर/Nimbalkar, ढमाले/Dhamale,
  कोकरे/Kokare, साळुंखे/Salunkhe, जगताप/Jagtap, खेडकर/Khedkar, लोखंडे/Lokhande, शेख/Shaikh`);

export const VILLAGES = splitPairs(`शिरूर/Shirur, न्हावरे/Nhavare, रांजणगाव/Ranjangaon,
  तळेगाव/Talegaon, मांडवगण/Mandavgan, कारेगाव/Karegaon, निमोणे/Nimone, पाबळ/Pabal, मलठण/Malthan`);

export const DEMO_SHOP_DETAILS = {
  name: 'श्री कृषी सेवा केंद्र (डेमो)',
  address: 'मार्केट यार्ड, शिरूर, जि. पुणे 412210',
  seedLicence: 'DEMO/SD/1042',
  fertilizerLicence: 'DEMO/FR/2210',
  pesticideLicence: 'DEMO/ID/0876',
  upiId: 'demo@example',
  billTerms: 'माल वापरण्यापूर्वी लेबलवरील सूचना वाचा.',
};
