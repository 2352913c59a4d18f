export const tracking = {
  title: 'Share my location',
  sharing: 'Sharing location',
  off: 'Off',
};
