import { buildWebIfStale } from '../../scripts/checkout.js';

export default function setUp(): void {
  buildWebIfStale();
}
