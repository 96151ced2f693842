import { formatPhone } from '@kinkeli/core';
import type { Bank } from '@kinkeli/core/api';
import escapeHtml from 'escape-html';
import type { TFunction } from 'i18next';
import type { Dates } from '../../shared/i18n/dates';
import { palettes } from '../../shared/theme';

export interface Wording {
  t: TFunction;
  dates: Dates;
  language: string;
}

interface Page {
  bank: Bank;
  title: string;
  style: string;
  /** HTML, in which all text has passed through `tag`. */
  body: string[];
}

const { primary, text, muted } = palettes.light;
const LETTERHEAD = `
  body { font: 15px/1.5 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${text} }
  header { color: ${primary}; font-size: 22px; font-weight: 800; border-bottom: 3px solid; padding-bottom: 12px }
  table { width: 100%; border-collapse: collapse }
  footer { color: ${muted}; font-size: 87%; margin-top: 28px }`;

export const tag = (name: string, content: string): string => `<${name}>${escapeHtml(content)}</${name}>`;

/** A document to print, between the bank's name and its contacts. */
export const pageHtml = ({ bank, title, style, body }: Page, { t, language }: Wording): string =>
  [
    `<!doctype html><html lang="${language}"><meta charset="utf-8">`,
    tag('title', title),
    `<style>${LETTERHEAD}${style}</style>`,
    tag('header', bank.name),
    ...body,
    tag('footer', t('receipt.footer', { phone: formatPhone(bank.supportPhone), email: bank.supportEmail })),
    '</html>',
  ].join('');
