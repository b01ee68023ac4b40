.hljs-comment,
.hljs-quote {
  color: var(--muted);
}
.hljs-keyword,
.hljs-doctag,
.hljs-type,
.hljs-template-tag,
.hljs-deletion {
  color: var(--closed);
}
.hljs-string,
.hljs-regexp,
.hljs-addition {
  color: var(--open);
}
.hljs-title,
.hljs-section,
.hljs-name,
.hljs-selector-tag,
.hljs-selector-class,
.hljs-selector-id {
  color: var(--merged);
}
.hljs-attr,
.hljs-attribute,
.hljs-number,
.hljs-literal,
.hljs-meta,
.hljs-link {
  color: var(--accent);
}
.hljs-built_in,
.hljs-symbol,
.hljs-bullet,
.hljs-variable,
.hljs-template-variable {
  color: var(--warning);
}
