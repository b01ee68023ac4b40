import { ForgeError } from '@/domain/failure';
import type { Address } from '@/domain/server';

import { probe } from './probe';
import { timings } from './timings';

export interface ChooserHost {
  /** The usable addresses, the primary first. */
  addresses(): Address[];
  /** Asked after an address has answered like a forge: does it lead to the signed-in account? */
  admit(address: Address): Promise<boolean>;
  /** Null means that no address answers. */
  onChosen(address: Address | null): void;
}

interface Waiter {
  resolve(address: Address): void;
  reject(error: ForgeError): void;
}

/** Decides which address gets requests. Everyone who asks during a search shares that search. */
export class AddressChooser {
  /** The address that has answered like a forge on the present network. */
  private active: Address | null = null;
  private heardAt = 0;
  /** Identifies the latest search, so that answers to an earlier one are ignored. */
  private round = 0;
  private searching = false;
  private waiters: Waiter[] = [];
  private readonly listeners = new Set<(chosen: Address | null) => void>();
  private readonly probes = new Map<string, Promise<boolean>>();

  constructor(private readonly host: ChooserHost) {}

  /** The address to use, probed first if it has been quiet for longer than `maxQuietMs`. */
  async choose(maxQuietMs = Infinity): Promise<Address> {
    const { active } = this;
    if (active && Math.abs(Date.now() - this.heardAt) <= maxQuietMs) return active;
    if (active) this.search([active, ...this.others(active)], timings.recheckHeadStart);
    else if (!this.searching) this.search(this.host.addresses(), timings.headStart);
    return this.active ?? new Promise((resolve, reject) => this.waiters.push({ resolve, reject }));
  }

  /** Forgets what has answered, as the network may have changed. The next search starts from the primary. */
  forget(): void {
    this.probes.clear();
    this.active = null;
    this.round++;
    if (this.searching) this.search(this.host.addresses(), timings.headStart);
  }

  /** Goes back to the primary if it answers, without holding up requests meanwhile. */
  async preferPrimary(): Promise<void> {
    const primary = this.host.addresses().find(({ endpoint }) => endpoint === 'primary');
    const { round } = this;
    if (!primary || this.active?.endpoint !== 'fallback') return;
    if ((await this.qualifies(primary)) && round === this.round) this.settle(primary);
  }

  heardFrom(address: Address): void {
    if (this.isActive(address)) this.heardAt = Date.now();
  }

  /** Moves to the other address. After a mere broken connection this one keeps a second chance. */
  failed(address: Address, wentSilent: boolean): void {
    if (!this.isActive(address)) return;
    this.search([...this.others(address), ...(wentSilent ? [] : [address])], timings.recheckHeadStart);
  }

  /** Whether the address answers like a forge. Callers at the same time share one probe. */
  answers(address: Address): Promise<boolean> {
    const running = this.probes.get(address.url);
    if (running) return running;
    const started: Promise<boolean> = probe(address).then(({ ok }) => {
      if (this.probes.get(address.url) === started) this.probes.delete(address.url);
      return ok;
    });
    this.probes.set(address.url, started);
    return started;
  }

  /** Hears the outcome of each search, so requests waiting on a dead address can leave together. */
  onSearchEnd(listener: (chosen: Address | null) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private isActive(address: Address): boolean {
    return this.active?.endpoint === address.endpoint;
  }

  private others(address: Address): Address[] {
    return this.host.addresses().filter(({ endpoint }) => endpoint !== address.endpoint);
  }

  private async qualifies(address: Address, round = this.round): Promise<boolean> {
    return (await this.answers(address)) && round === this.round && this.host.admit(address);
  }

  private search([first, second]: Address[], headStartMs: number): void {
    const round = ++this.round;
    this.active = null;
    this.searching = true;

    const finish = (address: Address | null) => {
      if (round !== this.round || !this.searching) return;
      this.settle(address);
      for (const listener of [...this.listeners]) listener(address);
    };
    if (!first) return finish(null);

    const attempt = async (address: Address) => {
      if (!(await this.qualifies(address, round)) || round !== this.round) return;
      if (this.searching) finish(address);
      // A primary that merely lost the race is still the better address.
      else if (address === first && first.endpoint === 'primary') this.settle(address);
    };
    void (async () => {
      const firstTry = attempt(first);
      let timer: ReturnType<typeof setTimeout> | undefined;
      await Promise.race([firstTry, new Promise((resolve) => (timer = setTimeout(resolve, headStartMs)))]);
      clearTimeout(timer);
      const stillLooking = round === this.round && this.searching;
      await Promise.all([firstTry, second && stillLooking && attempt(second)]);
      finish(null);
    })();
  }

  private settle(address: Address | null): void {
    this.active = address;
    this.heardAt = Date.now();
    this.searching = false;
    this.host.onChosen(address);
    for (const waiter of this.waiters.splice(0)) {
      if (address) waiter.resolve(address);
      else waiter.reject(new ForgeError('offline'));
    }
  }
}
