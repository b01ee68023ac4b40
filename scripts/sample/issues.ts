export type Person = 'alice' | 'bob' | 'carol' | 'dave';

export interface SampleIssue {
  by: Person;
  title: string;
  body: string;
  labels?: string[];
  assign?: Person;
  milestone?: boolean;
  closed?: boolean;
  replies?: [Person, string][];
}

const fenced = (language: string, code: string) => `\`\`\`${language}\n${code}\n\`\`\``;

const issue = (by: Person, title: string, body: string, rest: Partial<SampleIssue> = {}) => ({
  by,
  title,
  body,
  ...rest,
});
const [bug, idea, docs, question] = ['bug', 'enhancement', 'documentation', 'question'].map((name) => ({
  labels: [name],
}));

/** By repository, oldest first. */
export const sampleIssues: Record<string, SampleIssue[]> = {
  recipes: [
    issue(
      'carol',
      'Halving a recipe asks for 1.5 eggs',
      'Round whole things, or say "1 large or 2 small".',
      bug,
    ),
    issue('alice', 'Print two recipes to a page', 'Most are short, and the binder is full.', idea),
    issue('bob', 'Oven temperatures in °F too', '| °C | °F |\n|---|---|\n| 180 | 350 |\n| 220 | 425 |', {
      ...idea,
      closed: true,
    }),
    issue('carol', 'Search misses "crème"', 'Typing `creme` should find **Crème caramel**.', {
      ...bug,
      assign: 'alice',
    }),
    issue('dave', 'Keep the screen awake while cooking', 'My hands are floury by the time it locks.', idea),
    issue('alice', 'Add the plum cake', 'The card is in the blue tin.', { ...docs, closed: true }),
    issue('bob', 'Shopping list repeats onions', 'Three recipes give three lines. Sum them.', bug),
    issue('carol', 'Is a cup 240 or 250 ml here?', '@alice the scones came out wet with 250.', question),
  ],
  dotfiles: [
    issue(
      'alice',
      'Shell takes 900 ms to start',
      fenced('text', 'nvm.sh      712 ms\ncompinit    141 ms'),
      bug,
    ),
    issue('alice', 'Share one git config between machines', 'Use `includeIf` for the work address.', {
      ...idea,
      closed: true,
    }),
    issue('bob', 'Install script overwrites my .profile', 'Make a copy first, or ask.', {
      ...bug,
      assign: 'alice',
    }),
    issue('alice', 'Follow the light and dark setting in the terminal', 'The editor already does.', idea),
    issue('dave', 'List the tmux keys', 'I only know how to detach.', docs),
  ],
  infrastructure: [
    issue('alice', 'Renew certificates by DNS challenge', 'Then port 80 can close for good.', {
      ...idea,
      closed: true,
    }),
    issue(
      'dave',
      'Disk 3 reports pending sectors',
      fenced('text', '197 Current_Pending_Sector   8\n  5 Reallocated_Sector_Ct    0'),
      {
        labels: ['bug', 'priority/high'],
        assign: 'dave',
        replies: [['alice', 'A spare is in the drawer. Scrub before you pull it.']],
      },
    ),
    issue(
      'bob',
      'VPN drops when the phone changes network',
      'It comes back after about two minutes. Try `PersistentKeepalive = 25`.',
      bug,
    ),
    issue(
      'carol',
      'Write down how to restore a backup',
      '- [x] Where the key is\n- [ ] Restoring one file\n- [ ] Restoring everything',
      { ...docs, assign: 'alice', milestone: true },
    ),
    issue(
      'alice',
      'Put the cameras on their own VLAN',
      'They need the recorder and the time server, nothing else.',
      idea,
    ),
    issue('dave', 'UPS does not shut the NAS down', 'It ran flat in the last power cut.', {
      ...bug,
      closed: true,
    }),
    issue('bob', 'Pin container versions', '`latest` moved the database a major version overnight.', {
      ...idea,
      milestone: true,
    }),
    issue(
      'carol',
      'Photos upload slowly from the garden',
      'About 2 Mbit/s by the shed. Would a second access point help?',
      question,
    ),
    issue('alice', 'Alert when a backup is two days old', 'Silence looks the same as success today.', {
      ...idea,
      assign: 'bob',
      milestone: true,
    }),
    issue('dave', 'Logs fill the boot drive', '`/var/log` is at 94%.', { ...bug, closed: true }),
    issue('bob', 'Local names fail on the guest network', 'Is that on purpose, @alice?', question),
    issue('carol', 'Label the patch panel', 'Ports 9 to 16 are a mystery.', {
      labels: ['documentation', 'good first issue'],
    }),
    issue(
      'dave',
      'Nightly backup overlaps the scrub',
      'Both start at 02:00 on Sundays, and take until noon together.',
      { labels: ['bug', 'priority/low'] },
    ),
  ],
  garden: [
    issue('alice', 'Read the moisture sensors every ten minutes', 'Hourly misses the midday dip.', {
      ...idea,
      closed: true,
    }),
    issue('bob', 'Schedule shifts when the clocks change', 'Watering ran at 05:00 instead of 06:00.', {
      ...bug,
      closed: true,
    }),
    issue('carol', 'Add a wiring diagram', 'A photo of the relay board would do.', {
      labels: ['documentation', 'good first issue'],
    }),
    issue('dave', 'Does it run on a Pi Zero?', 'I have one spare.', {
      ...question,
      closed: true,
      replies: [['alice', 'Yes, in about 30 MB.']],
    }),
    issue('alice', 'Skip watering when rain is due', 'More than 4 mm in the next 12 hours should do it.', {
      ...idea,
      assign: 'bob',
      milestone: true,
    }),
    issue('bob', 'Sensor 2 reads 104%', 'Only after heavy rain. Clamp it, or calibrate again?', {
      labels: ['bug', 'priority/low'],
    }),
    issue('carol', 'Holiday mode', 'Water lightly each day and send one summary a week.', idea),
    issue(
      'dave',
      'Crash when the config has no beds',
      fenced(
        'python',
        'Traceback (most recent call last):\n  File "garden/schedule.py", line 12, in driest\nValueError: min() arg is an empty sequence',
      ),
      { ...bug, assign: 'alice' },
    ),
    issue('alice', 'Chart a week of moisture', 'One line per bed, with the waterings marked.', idea),
    issue('bob', 'Warn before frost', 'Below 2 °C the pump should drain :snowflake:', {
      ...idea,
      milestone: true,
    }),
    issue('carol', 'Explain the threshold setting', 'Is `35` a percentage, or the raw reading?', docs),
    issue('dave', 'Pump runs dry when the barrel is empty', 'It needs a float switch.', {
      labels: ['bug', 'priority/high'],
      assign: 'dave',
    }),
    issue('alice', 'Keep readings for a year', 'Thin them to hourly after a month.', {
      ...idea,
      closed: true,
    }),
    issue('bob', 'Button for five minutes of water', 'For filling the can without a phone.', {
      labels: ['enhancement', 'good first issue'],
    }),
    issue(
      'carol',
      'Tomatoes and lettuce want different thresholds',
      'They share bed 3. Could a bed have zones?',
      question,
    ),
    issue('dave', 'Battery level is missing from the status page', 'It went with the change in #9.', bug),
    issue(
      'alice',
      'Release checklist for spring',
      '- [x] Test every valve\n- [x] New sensor batteries\n- [ ] Rain skip, #5\n- [ ] Frost warning, #10',
      { ...docs, assign: 'alice', milestone: true },
    ),
    issue(
      'carol',
      'Two beds water at once and the pressure drops',
      'Queue them. The far sprinkler barely turns.',
      { ...bug, replies: [['bob', 'Seen here too, on beds 1 and 4.']] },
    ),
    issue(
      'bob',
      'Valve stays open after a power cut',
      [
        'The power went at **06:04**, in the middle of watering. When it came back, bed 2 ran until I shut the tap.',
        '> [!WARNING]\n> This empties the barrel in about 40 minutes.',
        '### Steps\n\n1. Start watering any bed.\n2. Pull the plug, then put it back.',
        '| Bed | Valve | After restart |\n|---|---|---|\n| 1 | Spring return | Closed |\n| 2 | Latching | **Open** |',
        `<details>\n<summary>Log</summary>\n\n${fenced('text', '06:00:00 bed 2: open for 600 s\n06:09:41 started, nothing scheduled')}\n\n</details>`,
        'This makes #12 more urgent. @alice, can you take a look?',
      ].join('\n\n'),
      {
        labels: ['bug', 'priority/high'],
        assign: 'alice',
        milestone: true,
        replies: [
          [
            'alice',
            `A latching valve keeps its position, and we assume that all start closed. This should do:\n\n${fenced('python', 'for bed in beds:\n    bed.valve.close()')}`,
          ],
          [
            'carol',
            '> we assume that all start closed\n\nThe greenhouse has the same valve. I can test there tonight.',
          ],
          ['bob', 'Thanks both :+1: The tap stays off until then.'],
        ],
      },
    ),
  ],
};
