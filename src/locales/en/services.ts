export const services = {
  title: 'Services',
  introduction: 'Arranged for you by {{clientName}}.',
  action: { call: 'Call', link: 'Open', info: 'Read' },
  empty: {
    title: 'No services',
    message: 'Your employer lists no other services at the moment.',
  },
};
