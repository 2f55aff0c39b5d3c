import { KeyRotationService } from '../platform/crypto/key-rotation.service.ts';
import { runCommand } from './run-command.ts';
import { runWithApplication } from './run-with-application.ts';

runCommand(() =>
  runWithApplication(async (application) => {
    const rotatedCount = await application.get(KeyRotationService).rotateKeys();
    console.log(`Encrypted ${rotatedCount} values and files with the first of ENCRYPTION_KEYS.`);
  }),
);
