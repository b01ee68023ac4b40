import type { Permission } from '@/device/notifier';
import type { NotificationGateway } from '@/poll/gateway';

/** The test version of the gateway: it keeps what is posted, and lets a test start a poll. */
export class RecordingGateway implements NotificationGateway {
  posted: { title: string; body: string; deepLink: string; key: string }[] = [];
  allowed: Permission = 'granted';
  pollMinutes: number | null = null;
  /** How many more posts succeed, as before the system ends a run. */
  postsLeft = Infinity;

  permission = async () => this.allowed;
  requestPermission = async () => (this.allowed = 'granted');
  schedulePoll = async (minutes: number | null) => void (this.pollMinutes = minutes);

  async post(title: string, body: string, deepLink: string, key: string) {
    if (this.postsLeft-- <= 0) throw new Error('The run was cut short');
    this.posted.push({ title, body, deepLink, key });
  }

  /** Polls, and resolves to the bodies that were posted meanwhile. */
  async trigger(): Promise<string[]> {
    const before = this.posted.length;
    await require('@/poll/poll').poll(this);
    return this.posted.slice(before).map(({ body }) => body);
  }
}
