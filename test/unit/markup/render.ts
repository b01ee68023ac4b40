import type { MarkdownContext } from '@/markup/links';
import { renderMarkdown } from '@/markup/markdown';

/** The HTML of a text, without the wrapper that the page removes. */
export const render = (text: string, context: Partial<MarkdownContext> = {}) =>
  renderMarkdown(text, { mode: 'comment', repo: 'alice/garden', ...context })
    .toString()
    .replace(/^<template class="markdown">|<\/template>$/g, '')
    .trim();

export const valuesOf = (attribute: string, html: string) =>
  [...html.matchAll(new RegExp(` ${attribute}="([^"]*)"`, 'g'))].map((match) => match[1]);
