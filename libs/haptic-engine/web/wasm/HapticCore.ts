/** The bytes of haptic-core.wasm, or the module compiled from them. */
export type HapticCoreSource = BufferSource | WebAssembly.Module;

interface MemoryExports {
  memory: WebAssembly.Memory;
  _initialize(): void;
  allocateBytes(byteCount: number): number;
  freeBytes(address: number): void;
}

/** The core does no I/O: the C++ runtime calls WASI only to report an abort. */
function createWasiImports(
  wasmModule: WebAssembly.Module,
): WebAssembly.ModuleImports {
  return Object.fromEntries(
    WebAssembly.Module.imports(wasmModule).map(({name}) => [
      name,
      () => {
        throw new Error(`haptic-core.wasm aborted in WASI call ${name}`);
      },
    ]),
  );
}

/**
 * One instance of haptic-core.wasm, with its own memory. The garbage collector
 * frees that memory with the instance. `Exports` declares the bindings in use.
 */
export class HapticCore<Exports> {
  readonly exports: Exports & MemoryExports;

  private constructor(instance: WebAssembly.Instance) {
    this.exports = instance.exports as unknown as Exports & MemoryExports;
    this.exports._initialize();
  }

  static async createInstance<Exports>(
    source: HapticCoreSource,
  ): Promise<HapticCore<Exports>> {
    const wasmModule =
      source instanceof WebAssembly.Module
        ? source
        : await WebAssembly.compile(source);
    const instance = await WebAssembly.instantiate(wasmModule, {
      wasi_snapshot_preview1: createWasiImports(wasmModule),
    });
    return new HapticCore(instance);
  }

  /** Calls `callback` with the address of a temporary copy of `view`. */
  callWithBytes<Result>(
    view: ArrayBufferView,
    callback: (address: number) => Result,
  ): Result {
    const address = this.exports.allocateBytes(view.byteLength);
    if (address === 0) {
      throw new Error(
        `haptic-core.wasm cannot allocate ${view.byteLength} bytes`,
      );
    }
    try {
      new Uint8Array(this.exports.memory.buffer).set(
        new Uint8Array(view.buffer, view.byteOffset, view.byteLength),
        address,
      );
      return callback(address);
    } finally {
      this.exports.freeBytes(address);
    }
  }

  /** Returns a copy of `byteCount` bytes of the instance's memory. */
  readBytes(address: number, byteCount: number): Uint8Array<ArrayBuffer> {
    return new Uint8Array(
      this.exports.memory.buffer,
      address,
      byteCount,
    ).slice();
  }
}
