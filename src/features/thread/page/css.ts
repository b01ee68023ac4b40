/** The thread's part of the frame's styles. */
export const threadCss = `
.comment { padding: 4px 0 14px; }
[data-block] + [data-block] > :is(.comment, .event, .run) { border-top: 1px solid var(--line); }
[data-block]:has(> .event, > .run) + [data-block] > :is(.event, .run) { border-top: 0; margin-top: -8px; }
.byline { display: flex; align-items: center; gap: 8px; min-height: 44px; font-size: 0.875rem; }
.byline > p { flex: 1; min-width: 0; margin: 0; line-height: 1.3; color: var(--muted); }
.byline b, .event b { margin-inline-end: 2px; color: var(--text); font-weight: 600; }
.options { flex: none; display: grid; place-items: center; width: 44px; height: 44px; margin-inline-end: -12px; color: var(--muted); }
.options svg { width: 20px; fill: currentColor; }
.comment .notice { margin: 0; }
.tag { padding: 1px 8px; border-radius: 0.7rem; background: var(--accent-soft); color: var(--accent); font-size: 0.75rem; font-weight: 600; -webkit-box-decoration-break: clone; box-decoration-break: clone; }
.files { display: grid; grid-template-columns: minmax(0, 1fr); justify-items: start; gap: 8px; margin: 12px 0 0; padding: 0; list-style: none; }
.files li { max-width: 100%; }
.files img { max-height: 24rem; border-radius: 10px; }
.files a { display: block; padding: 11px 12px; border-radius: 10px; background: var(--fill); color: var(--text); font-size: 0.875rem; text-decoration: none; }
.files small { color: var(--muted); white-space: nowrap; }
.event { display: flex; gap: 8px; padding: 10px 0; color: var(--muted); font-size: 0.875rem; }
.event > p { min-width: 0; margin: 0; }
.event .avatar { width: 1.25rem; height: 1.25rem; margin: 0 0.125rem; font-size: 0.625rem; }
.event time, .byline time { white-space: nowrap; }
.event code { font-size: 0.8125rem; }
.event strong { font-weight: 600; }
.close strong { color: var(--closed); }
.reopen strong { color: var(--open); }
.merge_pull strong { color: var(--merged); }
.run > summary { padding: 12px 0 12px 6px; color: var(--muted); font-size: 0.875rem; }
.run .event { padding: 0 0 10px; }
`;
