/** Pin fills, the same in both themes. Each has a contrast of at least 4.5 with white. */
export const PIN_COLORS = {
  hospital: '#DC2626',
  office: '#1E3A8A',
  hotel: '#0F766E',
  embassy: '#475569',
  other: '#A16207',
  stay: '#6D28D9',
};

export const POSITION_HALO_COLOR = 'rgba(37, 99, 235, 0.2)';
export const PIN_SHADOW = '0 1px 4px rgba(15, 23, 42, 0.3)';
