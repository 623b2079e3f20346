import type { CategoryKind, Unit } from '~/shared/api';

/** Words as shops write them in spreadsheets. Earlier headers win when several columns match. */
export const PRODUCT_HEADERS = {
  name: 'product name, item name, name of item, product, item, name, particulars, description, मालाचे नाव, माल का नाम, माल, नाव, नाम, वस्तू, सामान, तपशील, विवरण',
  category: 'category, group, item group, stock group, type, प्रकार, मालाचा प्रकार, गट, श्रेणी',
  unit: 'unit, units, uom, base unit, युनिट, यूनिट, एकक, इकाई',
  hsn: 'hsn, hsn code, hsn sac, hsn no, एचएसएन',
  gstRate: 'gst, gst rate, tax, tax rate, जीएसटी, gst दर, जीएसटी दर, कर, टैक्स',
  price:
    'sale price, sale rate, sales price, selling price, selling rate, price, rate, unit price, विक्री दर, विक्री किंमत, बिक्री दर, बिक्री मूल्य, दर, किंमत, भाव, कीमत, मूल्य, रेट',
  batchNumber:
    'batch, batch no, batch number, lot, lot no, बॅच, बॅच नंबर, बॅच नं, बैच, बैच नंबर, बैच नं, लॉट',
  expiryDate:
    'expiry, expiry date, exp, exp date, expires, valid upto, मुदत, एक्सपायरी, एक्सपायरी तारीख',
  quantity:
    'quantity, qty, stock, opening stock, closing stock, current stock, साठा, संख्या, नग, शिल्लक, स्टॉक, मात्रा',
  cost: 'cost, cost price, purchase price, purchase rate, खरेदी दर, खरेदी किंमत, खरीद दर, खरीद मूल्य, लागत',
  mrp: 'mrp, एमआरपी, छापील किंमत',
  manufacturer: 'company, manufacturer, brand, mfr, कंपनी, उत्पादक, निर्माता',
  lowStockLevel:
    'low stock level, low stock, minimum stock, min stock, reorder level, कमी साठा, कम स्टॉक',
};

export const CUSTOMER_HEADERS = {
  name: 'customer name, party name, farmer name, name, customer, party, farmer, ग्राहकाचे नाव, शेतकऱ्याचे नाव, ग्राहक का नाम, किसान का नाम, नाव, नाम, ग्राहक, शेतकरी, किसान',
  phone:
    'mobile, mobile no, mobile number, phone, phone no, phone number, contact, contact no, mob, मोबाईल, मोबाइल, मोबाईल नंबर, मोबाइल नंबर, मोबाईल नं, फोन, फ़ोन, फोन नंबर',
  village: 'village, town, city, place, गाव, गांव, गाँव',
  balance:
    'due, dues, opening dues, outstanding, closing balance, balance, opening balance, udhar, udhari, amount, बाकी, उधारी, मागील बाकी, बकाया, उधार, पिछला बकाया, रक्कम, राशि',
  gstin: 'gstin, gst no, gst number, जीएसटी नंबर',
  address: 'address, पत्ता, पता',
};

export const UNIT_WORDS: Record<Unit, string> = {
  bag: 'bag, bags, bg, पोते, पोती, गोणी, बॅग, बोरी, बैग',
  bottle: 'bottle, bottles, btl, btls, bot, बाटली, बाटल्या, बोतल',
  packet: 'packet, packets, pkt, pkts, pack, packs, pac, पाकीट, पाकिटे, पॅकेट, पैकेट',
  kg: 'kg, kgs, kilo, kilogram, kilograms, किलो',
  gram: 'g, gm, gms, gram, grams, ग्रॅम, ग्राम',
  litre: 'l, lt, ltr, ltrs, litre, litres, liter, liters, लिटर, लीटर',
  ml: 'ml, mlt, मिली',
  piece: 'piece, pieces, pc, pcs, no, nos, नग',
  box: 'box, boxes, बॉक्स, खोके',
  can: 'can, cans, कॅन, कैन',
  drum: 'drum, drums, drm, ड्रम',
  quintal: 'quintal, quintals, qtl, क्विंटल',
  metre: 'm, mtr, metre, metres, meter, meters, मीटर',
  other: 'other, unit, units, युनिट, यूनिट',
};

export const CATEGORY_WORDS: Record<CategoryKind, string> = {
  fertilizer: 'fertilizer, fertilizers, fertiliser, fertilisers, खत, खते, खाद, उर्वरक',
  pesticide: 'pesticide, pesticides, कीटकनाशक, कीटकनाशके, किटकनाशक, कीटनाशक',
  seed: 'seed, seeds, बियाणे, बीज',
  fungicide: 'fungicide, fungicides, बुरशीनाशक, बुरशीनाशके, फफूंदनाशक',
};

export const CELL_WORDS = {
  total: 'total, totals, grand total, sub total, एकूण, एकुण, बेरीज, कुल, कुल योग, योग',
  exempt: 'exempt, exempted, nil rated, no gst, tax free, करमुक्त, माफ',
  blank: 'na, nil, none, null',
};
