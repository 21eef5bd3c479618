/** Ionicon names. */
export const CATEGORY_ICONS = {
  auto: 'sparkles',
  document: 'document-text-outline',
  parcel: 'cube-outline',
  medicine: 'medkit-outline',
  landmark: 'business-outline',
  wine: 'wine-outline',
  quiz: 'help-circle-outline',
  nature: 'leaf-outline',
  unknown: 'sparkles-outline',
};
