export const gardenFiles = {
  'README.md': `# Garden

Waters four beds from a rain barrel, when the soil asks for it.

## Running it

\`\`\`sh
python -m garden --config garden.toml
\`\`\`

| Setting | Meaning |
|---|---|
| \`threshold\` | Water below this moisture, in percent |
| \`minutes\` | How long the valve stays open |

The beds are listed in [garden.toml](garden.toml).
`,
  'garden.toml': `[[beds]]
name = "Herbs"
threshold = 30
minutes = 5

[[beds]]
name = "Tomatoes"
threshold = 45
minutes = 10
`,
  'garden/schedule.py': `"""Decides which bed to water next."""

from datetime import time

WINDOW = (time(6), time(8))


def in_window(now):
    return WINDOW[0] <= now.time() < WINDOW[1]


def driest(beds):
    return min(beds, key=lambda bed: bed.moisture - bed.threshold)


def next_bed(beds, now):
    if not in_window(now):
        return None
    bed = driest(beds)
    return bed if bed.moisture < bed.threshold else None
`,
  'garden/sensors.py': `DRY, WET = 820, 390


def moisture(raw):
    return round(100 * (DRY - raw) / (DRY - WET))
`,
  '.gitea/ISSUE_TEMPLATE/bug.md': `---
name: Bug report
about: Something does not work
labels: [bug]
---
### What happened

### What you expected
`,
};

export const rainChange = {
  'garden/schedule.py': gardenFiles['garden/schedule.py']
    .replace('import time\n', 'import time\n\nfrom garden.weather import rain_is_due\n')
    .replace('next_bed(beds, now)', 'next_bed(beds, now, forecast)')
    .replace('if not in_window(now):', 'if not in_window(now) or rain_is_due(forecast):'),
  'garden/weather.py': `ENOUGH_MM = 4
HOURS_AHEAD = 12


def rain_is_due(forecast):
    return sum(hour.rain_mm for hour in forecast[:HOURS_AHEAD]) > ENOUGH_MM
`,
};

export const clampChange = {
  'garden/sensors.py': gardenFiles['garden/sensors.py'].replace(
    /return (.*)/,
    'percent = $1\n    return max(0, min(100, percent))',
  ),
};

export const infrastructureFiles = {
  'compose.yaml': `services:
  database:
    image: postgres:latest
    restart: unless-stopped
  proxy:
    image: caddy:latest
    restart: unless-stopped
    ports:
      - "443:443"
`,
};

export const pinChange = {
  'compose.yaml': infrastructureFiles['compose.yaml']
    .replace('postgres:latest', 'postgres:17.2')
    .replace('caddy:latest', 'caddy:2.9'),
};
