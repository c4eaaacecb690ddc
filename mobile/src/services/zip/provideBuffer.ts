import { Buffer } from 'buffer';

// jszip takes streams only if it finds Buffer as it loads, and Hermes has none.
(globalThis as { Buffer?: unknown }).Buffer ??= Buffer;
