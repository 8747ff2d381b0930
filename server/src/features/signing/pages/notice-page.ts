import type { Response } from 'express';

import { compileTemplate } from '#infrastructure/templates';

/** A page that ends a visit. `icon` names a symbol in assets/icons.svg. */
export interface Notice {
  icon: 'check' | 'cross' | 'clock' | 'refresh' | 'question';
  tone: 'success' | 'danger' | 'warning' | 'neutral';
  heading: string;
  text: string;
  details?: { label: string; value: string }[];
  action?: { label: string; url: string };
}

const renderNoticePage = compileTemplate<Notice>('signing-notice');

export const INVALID_LINK_NOTICE: Notice = {
  icon: 'question',
  tone: 'neutral',
  heading: 'This link doesn’t work',
  text: 'It may be incomplete. Open it from the e-mail again, or ask the sender for a new one.',
};

export function sendNotice(response: Response, statusCode: number, notice: Notice): void {
  response.status(statusCode).send(renderNoticePage(notice));
}
