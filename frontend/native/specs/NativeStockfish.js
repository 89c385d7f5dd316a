/**
 * The interface of native/module/NativeStockfish.h. React Native's codegen reads these
 * annotations to write the C++ bindings; no type checker runs.
 *
 * @flow
 */
import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type Device = { cpuCount: CodegenTypes.Int32, memoryMb: CodegenTypes.Int32 };
export type LineEvent = { sessionId: CodegenTypes.Int32, line: string };
export type FailureEvent = { sessionId: CodegenTypes.Int32, message: string };

export interface Spec extends TurboModule {
  +getDevice: () => Device;
  +startSession: () => CodegenTypes.Int32;
  +sendLine: (sessionId: CodegenTypes.Int32, line: string) => void;
  +terminateSession: (sessionId: CodegenTypes.Int32) => void;
  +onLine: CodegenTypes.EventEmitter<LineEvent>;
  +onFailure: CodegenTypes.EventEmitter<FailureEvent>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeStockfish');
