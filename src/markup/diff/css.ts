const hues = ['open', 'closed', 'warning', 'merged', 'accent']
  .map((hue) => `.mark.${hue}{background:var(--${hue}-soft);color:var(--${hue})}`)
  .join('');

/** For line comments and counts, which the conversation shows too. */
export const remarkCss = `
.mark{padding:2px 8px;border-radius:.7rem;background:var(--draft-soft);color:var(--draft);font-size:.75rem;font-weight:600;white-space:nowrap}${hues}
.counts{flex:none;font-size:.8125rem;font-weight:600;white-space:nowrap}
.counts ins{color:var(--open);text-decoration:none}
.counts del{color:var(--closed);text-decoration:none}
.remarks{margin:10px 0 0;overflow:hidden;border:1px solid var(--line);border-radius:10px;background:var(--card)}
.remarks>code{display:block;padding:1px 12px;background:var(--page);font-size:.75rem;white-space:pre-wrap;overflow-wrap:anywhere}
.remarks>.added{background:var(--open-soft)}
.remarks>.removed{background:var(--closed-soft)}
.place{margin:0;padding:8px 12px;color:var(--muted);font-size:.8125rem;overflow-wrap:anywhere}
.place b{margin-inline-end:4px;color:var(--text);font-weight:600}
.remark{padding:0 12px 10px}
.remark+.remark{border-top:1px solid var(--line)}
.remark+.place{padding-top:0}
.remark .markdown{font-size:.9375rem}
.who{display:flex;flex-wrap:wrap;align-items:center;gap:0 8px;min-height:44px;margin:0;font-size:.875rem}
.who b{font-weight:600}
.who button{min-width:56px;min-height:44px;margin-inline:auto -12px;color:var(--accent);font-weight:600}`;

const baseCss = `${remarkCss}
main{max-width:none;padding:0 0 24px}
.totals{display:flex;flex-wrap:wrap;justify-content:space-between;align-items:baseline;margin:0;padding:12px 12px 4px;font-size:1rem;font-weight:600}
.file-list{margin:0;padding:0;list-style:none}
.file{display:flex;flex-wrap:wrap;justify-content:flex-end;align-items:center;gap:0 10px;width:100%;min-height:44px;padding:4px 12px;font-size:.875rem;font-weight:400;line-height:1.25;text-align:start}
.path{flex:1 1 7rem;min-width:0;color:var(--muted);white-space:pre-wrap;overflow-wrap:anywhere}
.path b{display:inline-block;max-width:100%;vertical-align:top;color:var(--text);font-weight:600}
.status{flex:none;width:1.375rem;border-radius:6px;background:var(--warning-soft);color:var(--warning);font-size:.75rem;font-weight:600;line-height:1.375rem;text-align:center}
.status.added{background:var(--open-soft);color:var(--open)}
.status.deleted{background:var(--closed-soft);color:var(--closed)}
.status.renamed,.status.copied{background:var(--accent-soft);color:var(--accent)}
.heading{margin:12px 0 0;border-block:1px solid var(--line);background:var(--page)}
[aria-expanded].file::after{content:'';flex:none;width:8px;height:8px;margin:-4px 4px 0;border:solid var(--muted);border-width:0 2px 2px 0;transform:rotate(45deg)}
[aria-expanded=false].file::after{margin-top:0;transform:rotate(-45deg)}
.aside{display:block;width:100%;margin:0;padding:8px 12px;color:var(--muted);font-size:.875rem;text-align:start;overflow-wrap:anywhere}
button.aside{min-height:44px;color:var(--accent)}
.hunk{margin:0;padding:4px 12px;overflow:hidden;background:var(--accent-soft);color:var(--muted);font:.75rem/1rem var(--mono);white-space:pre;text-overflow:ellipsis}
.hunk.ending{background:none;font-style:italic}
.line{display:flex;padding:3px 8px 3px 0;font:.75rem/1.125rem var(--mono);tab-size:4}
.line.added{background:var(--open-soft);--marked:var(--open)}
.line.removed{background:var(--closed-soft);--marked:var(--closed)}
.line.selected,.line:active{background:var(--warning-soft);box-shadow:inset 3px 0 var(--warning)}
.line>i,.line>b{flex:none;color:var(--muted);font:inherit;-webkit-user-select:none;user-select:none}
.line>i{width:calc(var(--digits)*1ch + 6px);text-align:right}
.line>b{width:18px;color:var(--marked);text-align:center}
.line>span{min-width:0;white-space:pre-wrap;overflow-wrap:anywhere}
.line.long>span{word-break:break-all}
.line mark{border-radius:3px;background:color-mix(in srgb,var(--marked) 28%,transparent)}
.line mark,.line mark *{color:var(--text)}
[data-block] .remarks{max-width:720px;margin:8px 12px}
/* Each block holds the file's name just above its clipped top, so it shows only once the block has scrolled. */
.lines{display:flow-root;clip-path:inset(0)}
.pin{position:sticky;top:0;z-index:1;height:1.75rem;margin:-1.75rem 0;pointer-events:none}
.pin+div{padding-top:1.75rem}
.pin>span{display:block;padding:0 12px;overflow:hidden;border-bottom:1px solid var(--line);background:var(--page);font-size:.8125rem;font-weight:600;line-height:calc(1.75rem - 1px);white-space:pre;text-overflow:ellipsis;direction:rtl;text-align:left}`;

// The code scrolls sideways as one, under everything else.
const unwrappedCss = `
main{width:max-content;min-width:100%}
.line:not(.long)>span{white-space:pre}
.totals,.file-list,.heading,.aside,button.aside,.hunk,.line.long,.pin>span{position:sticky;left:0;width:100vw}
[data-block] .remarks{position:sticky;left:12px;width:calc(100vw - 24px)}`;

export const diffCss = (wrap: boolean) => (wrap ? baseCss : baseCss + unwrappedCss);
