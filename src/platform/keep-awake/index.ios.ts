import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Stops the phone from locking itself while any job wants it awake. */
export function keepAwake(job: string, awake: boolean): void {
  void (awake ? activateKeepAwakeAsync(job) : deactivateKeepAwake(job));
}
