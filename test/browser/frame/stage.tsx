import { createRef } from 'react';
import { createRoot } from 'react-dom/client';
import { Linking } from 'react-native';
import { CodeView, type FrameHandle, HtmlFrame, MarkdownView, versionOf } from '@/components/frame';
import { checkToken, signIn } from '@/connection/signIn';
import { avatarHtml } from '@/markup/avatar';
import { html, SafeHtml } from '@/markup/html';
import { renderMarkdown } from '@/markup/markdown';
import { SchemeContext } from '@/styles/scheme';
import { routes } from './expo';

const root = createRoot(document.getElementById('root')!);
const frame = createRef<FrameHandle>();
const log = { routes, opened: [], rendered: [], actions: [], seen: [], scrolled: [], refreshes: 0 };
Linking.openURL = async (url) => log.opened.push(url);

const events = {
  ref: frame,
  onAction: (action, value) => log.actions.push([action, value]),
  onSeen: (key) => log.seen.push(key),
  onScrolled: (scrolled) => log.scrolled.push(scrolled),
  onRefresh: () => log.refreshes++,
};

const show = (view, scheme = 'light') => root.render(<SchemeContext value={scheme}>{view}</SchemeContext>);

function commentBlock({ key, text, avatar, raw }) {
  const comment = () => html`<div class="comment">${avatarHtml('bob', avatar)} <b>${key}</b>
    ${renderMarkdown(text, { mode: 'comment', repo: 'alice/garden' })}
    <button data-action="quote" data-value="${key}">Quote</button></div>`;
  return {
    key,
    version: versionOf(text, raw),
    html: () => (log.rendered.push(key), raw ? new SafeHtml(raw) : comment()),
  };
}

window.stage = {
  log,
  thread: ({ comments, openAt, scheme }) =>
    show(
      <HtmlFrame title="Thread" blocks={comments.map(commentBlock)} openAt={openAt} {...events} />,
      scheme,
    ),
  markdown: ({ scheme, ...props }) => show(<MarkdownView title="README" {...props} />, scheme),
  code: ({ scheme, ...props }) => show(<CodeView {...props} />, scheme),
  scrollTo: (key) => frame.current.scrollTo(key),
  async signIn({ url, token }) {
    const addresses = [{ endpoint: 'primary', url, headers: {} }];
    await signIn(addresses, await checkToken(addresses, token));
  },
};
