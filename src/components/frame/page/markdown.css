.markdown {
  /* Nothing in anyone's text is drawn over the app's own parts. */
  overflow-x: auto;
  overflow-y: hidden;

  & :is(p, ul, ol, dl, blockquote, pre, table, details, figure) {
    margin: 0 0 0.75rem;
  }
  & :is(h1, h2, h3, h4, h5, h6) {
    margin: 1.25rem 0 0.5rem;
    font-size: 1rem;
    font-weight: 600;
    line-height: 1.25;
  }
  & h1 {
    font-size: 1.4375rem;
  }
  & h2 {
    font-size: 1.25rem;
  }
  & h3 {
    font-size: 1.125rem;
  }
  & > :first-child {
    margin-top: 0;
  }
  & :is(ul, ol) {
    padding-inline-start: 1.75rem;
  }
  & li > :is(ul, ol),
  & blockquote > :last-child,
  & > :last-child {
    margin-bottom: 0;
  }
  & li {
    margin-top: 0.125rem;
  }
  & .task {
    list-style: none;
  }
  & .task input {
    width: 1.0625rem;
    height: 1.0625rem;
    margin: 0 0.4375rem 0 -1.5rem;
    border: 1.5px solid var(--outline);
    border-radius: 4px;
    vertical-align: -0.1875rem;
    appearance: none;
    opacity: 1;
  }
  & .task input:checked {
    border: 0;
    background: var(--accent);
  }
  & .task input:checked::before {
    content: '';
    display: block;
    width: 32%;
    height: 58%;
    margin: 14% auto 0;
    border: solid var(--on-hue);
    border-width: 0 2px 2px 0;
    transform: rotate(45deg);
  }
  & :is(code, kbd, tt) {
    padding: 0.125em 0.3em;
    border-radius: 5px;
    background: var(--fill);
    font-size: 0.875em;
  }
  & pre {
    padding: 12px;
    overflow-x: auto;
    border-radius: 10px;
    background: var(--fill);
    font-size: 0.8125rem;
  }
  & pre code {
    padding: 0;
    background: none;
    font-size: inherit;
  }
  & blockquote {
    padding-inline-start: 12px;
    border-inline-start: 3px solid var(--hue, var(--outline));
    color: var(--muted);
  }
  & .alert {
    --hue: var(--accent);
    color: inherit;
  }
  & .alert-tip {
    --hue: var(--open);
  }
  & .alert-important {
    --hue: var(--merged);
  }
  & .alert-warning {
    --hue: var(--warning);
  }
  & .alert-caution {
    --hue: var(--closed);
  }
  & .alert-title {
    display: block;
    color: var(--hue);
  }
  & table {
    display: block;
    overflow-x: auto;
    border-collapse: collapse;
    font-size: 0.9375rem;
  }
  & :is(th, td) {
    padding: 6px 12px;
    border: 1px solid var(--line);
  }
  & :is(b, strong, th) {
    font-weight: 600;
  }
  & hr {
    margin: 1rem 0;
    border: 0;
    border-top: 1px solid var(--line);
  }
  & img {
    max-width: 100%;
    object-fit: contain;
    vertical-align: middle;
  }
  & img[width] {
    height: auto;
  }
  & .emoji {
    width: 1.25em;
    height: 1.25em;
  }
  & summary {
    padding: 10px 0;
  }
  & mark {
    background: var(--warning-soft);
    color: inherit;
  }
  & .footnotes {
    font-size: 0.875rem;
  }
}
