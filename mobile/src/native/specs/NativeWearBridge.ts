import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  reply(ticket: string, json: string): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WearBridge');
