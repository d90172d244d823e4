import type { plan as english } from '../en/plan';

export const plan: typeof english = {
  untitled: '無題の計画',
  copyTitle: '{{title}}（コピー）',
};
