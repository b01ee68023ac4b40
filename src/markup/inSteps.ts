import type { Env, MarkdownIt, StateBlock, StateCore, Token } from 'markdown-it';

const LINES_PER_STEP = 40;
const TOKENS_PER_STEP = 60;
/** The costly rules that look at one token at a time. */
const localRules = new Set(['linkify', 'text_join', 'references']);

interface Pause {
  fromLine: number;
  atLine?: number;
}

const pauses = new WeakMap<StateBlock, Pause>();

/** A block rule that ends a step between two top-level blocks, where nothing is left open. */
export function pauseBetweenBlocks(state: StateBlock, line: number, end: number): boolean {
  const pause = state.level === 0 && !state.afterReference && pauses.get(state);
  if (!pause || line < pause.fromLine) return false;
  pause.atLine = line;
  state.line = end;
  return true;
}

function* readBlocks({ md, src, env, tokens }: StateCore) {
  const state = new md.block.State(src, md, env, tokens);
  for (let line: number | undefined = 0; line !== undefined; line = pauses.get(state)?.atLine) {
    yield;
    pauses.set(state, { fromLine: line + LINES_PER_STEP });
    md.block.tokenize(state, line, state.lineMax);
  }
}

/** Never cuts after an opening or hidden token, whose neighbour decides the line breaks around it. */
function* runsOf(tokens: Token[]) {
  let run: Token[] = [];
  for (const token of tokens) {
    if (run.push(token) < TOKENS_PER_STEP || token.hidden || token.nesting > 0) continue;
    yield run;
    run = [];
  }
  yield run;
}

/** What `parser.render` does, with the same result, in short steps that the caller takes when it likes. */
export function* renderInSteps(parser: MarkdownIt, text: string, env: Env): Generator<undefined, string> {
  const state = new parser.core.State(text, parser, env);
  const only = (tokens: Token[]) => Object.assign(new parser.core.State(state.src, parser, env), { tokens });

  for (const { name, fn: rule } of parser.core.ruler.__rules__) {
    if (name === 'block') yield* readBlocks(state);
    else if (name === 'inline') {
      // The rule also sets how far reference links may swell the text, which must hold for all of it.
      rule(only([]));
      for (const { type, content, children } of state.tokens) {
        if (type === 'inline') yield void parser.inline.parse(content, parser, env, children ?? []);
      }
    } else if (localRules.has(name)) for (const run of runsOf(state.tokens)) yield void rule(only(run));
    else yield void rule(state);
  }

  let body = '';
  for (const run of runsOf(state.tokens)) {
    body += parser.renderer.render(run, parser.options, env);
    yield;
  }
  return body;
}
