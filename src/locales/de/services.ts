export const services = {
  title: 'Leistungen',
  introduction: 'Von {{clientName}} für Sie bereitgestellt.',
  action: { call: 'Anrufen', link: 'Öffnen', info: 'Lesen' },
  linkFallback: {
    title: 'Dieses Telefon kann den Link nicht öffnen',
    message: 'Öffnen Sie diese Adresse in einem Browser.',
  },
  empty: {
    title: 'Keine Leistungen',
    message: 'Ihr Arbeitgeber bietet derzeit keine weiteren Leistungen an.',
    action: 'Zur Startseite',
  },
};
