/** Maximum text lengths in Unicode scalar values. The server enforces the same values. */
export const textLimits = {
  mapTitle: 80,
  mapDescription: 500,
  placeName: 200,
  address: 500,
  note: 1000,
  discountText: 60,
  assistantText: 500,
  displayName: 50,
  bio: 300,
  comment: 500,
  reportDetails: 500,
  url: 2048,
  caption: 5000,
  searchQuery: 200,
} as const;
