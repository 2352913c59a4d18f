export const services = {
  title: 'Services',
  introduction: 'Arranged for you by {{clientName}}.',
  action: { call: 'Call', link: 'Open', info: 'Read' },
  linkFallback: {
    title: 'This phone cannot open the link',
    message: 'Open this address in any browser.',
  },
  empty: {
    title: 'No services',
    message: 'Your employer lists no other services at the moment.',
    action: 'Back to Home',
  },
};
