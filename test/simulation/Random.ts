import { createHash } from 'node:crypto';

/** A sequence of choices that depends only on `seed`. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** Returns an integer from 0 to `limit - 1`. */
  drawInteger(limit: number): number {
    const digest = createHash('sha256').update(`${this.seed}/${this.drawCount++}`).digest();
    return Math.floor((digest.readUInt32BE() / 2 ** 32) * limit);
  }

  drawBoolean(probability: number): boolean {
    return this.drawInteger(1000) < probability * 1000;
  }

  drawItem<Item>(items: Item[]): Item | undefined {
    return items[this.drawInteger(items.length)];
  }

  /** Returns a key of `weights`, with a probability proportional to its value. */
  drawKey<Key extends string>(weights: Record<Key, number>): Key {
    const keys = Object.keys(weights) as Key[];
    return this.drawItem(keys.flatMap((key) => Array<Key>(weights[key]).fill(key)));
  }
}
