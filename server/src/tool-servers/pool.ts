import { EventEmitter } from 'node:events';

import type { Logger } from '../log';
import type { ToolServerSpec } from './spec';
import { Upstream } from './upstream';

type Origin = ToolServerSpec['origin'];

interface Wanted {
  served: ToolServerSpec[];
  /** Started, but given no calls: the tools of an update that has yet to prove itself. */
  onTrial: ToolServerSpec[];
}

/** Where two origins use one id, the later of these has it. */
const PRECEDENCE: Origin[] = ['api', 'file', 'bundle'];

const keyOf = (spec: ToolServerSpec) => JSON.stringify(spec);

/** This replica's tool servers. Each origin says what it wants, and the pool makes it so. */
export class ToolServerPool extends EventEmitter<{ tools: [id: string]; removed: [id: string] }> {
  private readonly wanted = new Map<Origin, Wanted>();
  private readonly running = new Map<string, Upstream>();
  private readonly leaving = new Set<Upstream>();
  private served = new Map<string, Upstream>();

  constructor(private readonly log: Logger) {
    super();
  }

  get(id: string): Upstream | undefined {
    return this.served.get(id);
  }

  list(): Upstream[] {
    return [...this.served.values()];
  }

  /** The server that runs exactly this, served or on trial. */
  runningAs(spec: ToolServerSpec): Upstream | undefined {
    return this.running.get(keyOf(spec));
  }

  want(origin: Origin, served: ToolServerSpec[], onTrial: ToolServerSpec[] = []): void {
    this.wanted.set(origin, { served, onTrial });
    const all = PRECEDENCE.flatMap((each) => this.wanted.get(each) ?? []);
    const before = this.served;
    const specs = new Map(all.flatMap((each) => each.served).map((spec) => [spec.id, spec]));
    this.served = new Map([...specs].map(([id, spec]) => [id, this.run(spec)]));
    const trials = all.flatMap((each) => each.onTrial).map((spec) => this.run(spec));

    this.dismissAllBut(new Set([...this.served.values(), ...trials]));
    for (const [id, upstream] of before) {
      if (this.get(id) !== upstream) this.emit(this.served.has(id) ? 'tools' : 'removed', id);
    }
  }

  async stop(): Promise<void> {
    await Promise.all([...this.running.values(), ...this.leaving].map((each) => each.stop()));
  }

  private run(spec: ToolServerSpec): Upstream {
    const known = this.runningAs(spec);
    if (known) return known;
    const upstream: Upstream = new Upstream(spec, (change) => {
      if (change === 'status') this.logStatus(upstream);
      else if (this.get(spec.id) === upstream) this.emit('tools', spec.id);
    });
    this.running.set(keyOf(spec), upstream);
    this.logStatus(upstream);
    return upstream;
  }

  /** The reason is left to the API, since a tool's last words can quote what it was asked. */
  private logStatus({ spec, state: { status } }: Upstream): void {
    this.log[status === 'error' ? 'warn' : 'info']({ id: spec.id, status }, 'Tool server');
  }

  private dismissAllBut(needed: Set<Upstream>): void {
    for (const [key, upstream] of this.running) {
      if (needed.has(upstream)) continue;
      this.running.delete(key);
      this.leaving.add(upstream);
      const gone = this.served.has(upstream.spec.id) ? upstream.retire() : upstream.stop();
      void gone.finally(() => this.leaving.delete(upstream));
    }
  }
}
