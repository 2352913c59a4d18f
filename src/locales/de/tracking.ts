export const tracking = {
  title: 'Standort teilen',
  sharing: 'Standort wird geteilt',
  off: 'Aus',
};
