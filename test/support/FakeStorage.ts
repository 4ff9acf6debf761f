import type {KeyValueStorage} from '../../src/platform/types';

export class FakeStorage implements KeyValueStorage {
  values: Record<string, string> = {};
  writtenKeys: string[] = [];

  async getMany(keys: string[]) {
    return Object.fromEntries(keys.map(key => [key, this.values[key] ?? null]));
  }

  async setMany(entries: Record<string, string>) {
    Object.assign(this.values, entries);
    this.writtenKeys.push(...Object.keys(entries));
  }

  async removeMany(keys: string[]) {
    keys.forEach(key => delete this.values[key]);
  }

  async getAllKeys() {
    return Object.keys(this.values);
  }
}
