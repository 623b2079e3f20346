import type { CategoryKind, GstRate, Unit } from '~/shared/api';

type ProductTemplate = [
  name: string,
  kind: CategoryKind,
  unit: Unit,
  hsn: string,
  gstRate: GstRate,
  salePricePaise: number,
];

/** Demo data, best sellers first. Prices include GST. */
export const PRODUCT_TEMPLATES: ProductTemplate[] = [
  ['युरिया 45 किलो', 'fertilizer', 'bag', '3102', 5, 26_650],
  ['DAP 50 kg', 'fertilizer', 'bag', '3105', 5, 135_000],
  ['Imidacloprid 17.8 SL, 500 ml', 'pesticide', 'bottle', '3808', 18, 80_500],
  ['NPK 19:19:19, 1 kg', 'fertilizer', 'packet', '3105', 5, 25_000],
  ['सोयाबीन बियाणे 30 किलो', 'seed', 'bag', '1201', 0, 330_000],
  ['Mancozeb 75 WP, 500 g', 'fungicide', 'packet', '3808', 18, 34_000],
  ['NPK 10:26:26, 50 kg', 'fertilizer', 'bag', '3105', 5, 147_000],
  ['Chlorpyrifos 20 EC, 1 L', 'pesticide', 'bottle', '3808', 18, 42_000],
  ['कांदा बियाणे 1 किलो', 'seed', 'packet', '1209', 0, 190_000],
  ['सुपर फॉस्फेट 50 किलो', 'fertilizer', 'bag', '3103', 5, 57_000],
  ['Emamectin 5 SG, 100 g', 'pesticide', 'packet', '3808', 18, 48_000],
  ['Carbendazim 50 WP, 250 g', 'fungicide', 'packet', '3808', 18, 21_000],
  ['पोटॅश 50 किलो', 'fertilizer', 'bag', '3104', 5, 170_000],
  ['कापूस बियाणे 475 ग्रॅम', 'seed', 'packet', '1207', 0, 90_100],
  ['निंबोळी अर्क 1 लिटर', 'pesticide', 'bottle', '3808', 5, 55_000],
  ['Hexaconazole 5 SC, 1 L', 'fungicide', 'bottle', '3808', 18, 62_000],
  ['मका बियाणे 4 किलो', 'seed', 'bag', '1005', 0, 145_000],
  ['Zinc sulphate 5 kg', 'fertilizer', 'bag', '2833', 5, 43_000],
  ['Trichoderma 1 kg', 'fungicide', 'packet', '3808', 5, 18_000],
  ['Thiamethoxam 25 WG, 100 g', 'pesticide', 'packet', '3808', 18, 23_500],
];

export const MANUFACTURERS = ['Demo Agro', 'Demo Crop Care', 'Demo Fertilizers', 'Demo Seeds'];
