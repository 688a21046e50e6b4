import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  take(): void;
  giveUp(): void;
  /** False when a call or another app has the sound, and true when it is handed back. */
  readonly onChange: CodegenTypes.EventEmitter<boolean>;
}

/** Null on iOS, where the system pauses the player itself. */
export default TurboModuleRegistry.get<Spec>('AudioFocus');
