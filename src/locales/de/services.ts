export const services = {
  title: 'Leistungen',
  introduction: 'Von {{clientName}} für Sie bereitgestellt.',
  action: { call: 'Anrufen', link: 'Öffnen', info: 'Lesen' },
  empty: {
    title: 'Keine Leistungen',
    message: 'Ihr Arbeitgeber bietet derzeit keine weiteren Leistungen an.',
  },
};
