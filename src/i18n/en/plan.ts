export const plan = {
  untitled: 'Untitled plan',
  copyTitle: '{{title}} (copy)',
};
