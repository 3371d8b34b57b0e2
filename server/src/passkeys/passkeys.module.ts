import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { PasskeyCeremonyController } from './passkey-ceremony.controller.js';
import { PasskeyPageController } from './passkey-page.controller.js';
import { PasskeySteps } from './passkey-steps.js';
import { PasskeysController } from './passkeys.controller.js';
import { PasskeysRepository } from './passkeys.repository.js';
import { PasskeysService } from './passkeys.service.js';

@Module({
  imports: [AuthModule],
  controllers: [PasskeysController, PasskeyCeremonyController, PasskeyPageController],
  providers: [PasskeysService, PasskeysRepository, PasskeySteps],
})
export class PasskeysModule {}
