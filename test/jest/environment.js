const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const preset = require('jest-expo/android/jest-preset');

const NativeEnvironment = require(preset.testEnvironment);

/** Skia's test double draws with CanvasKit. */
module.exports = class extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await loadCanvasKit();
  }
};
