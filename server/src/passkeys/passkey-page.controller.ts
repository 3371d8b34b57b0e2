import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { passkeyPageSchema, type PasskeyPageQuery } from '@dohani/domain';
import { Controller, Get, Header } from '@nestjs/common';
import Mustache from 'mustache';
import { Permit } from '../http/access.js';
import { ValidQuery } from '../http/validation.js';

const WORDS = {
  en: {
    'sign-in': 'Sign in to Dohani',
    add: 'Add a passkey for Dohani',
    hint: 'Your phone will ask for your fingerprint, face or screen lock.',
    start: 'Continue',
    back: 'Back to Dohani',
    failure: 'That did not work. Try again, or close this page.',
  },
  hi: {
    'sign-in': 'दोहनी में साइन इन करें',
    add: 'दोहनी के लिए पासकी जोड़ें',
    hint: 'फोन आपका फिंगरप्रिंट, चेहरा या स्क्रीन लॉक मांगेगा।',
    start: 'आगे बढ़ें',
    back: 'दोहनी पर लौटें',
    failure: 'नहीं हो पाया। फिर कोशिश करें या यह पेज बंद करें।',
  },
};

const PAGE_FOLDER = new URL('../../passkey-page/', import.meta.url);
const LIBRARY_ENTRY = createRequire(import.meta.url).resolve('@simplewebauthn/browser');
/** The build that the library publishes for a script tag. */
const LIBRARY_BUNDLE = path.join(LIBRARY_ENTRY, '../../dist/bundle/index.umd.min.js');

/** The page that the phone app opens in the browser, where passkeys live. */
@Controller('auth/passkey')
export class PasskeyPageController {
  @Get()
  @Permit('anyone')
  async page(@ValidQuery(passkeyPageSchema) { language, task }: PasskeyPageQuery) {
    const template = await readFile(new URL('page.mustache', PAGE_FOLDER), 'utf8');
    return Mustache.render(template, {
      language,
      title: WORDS[language][task],
      ...WORDS[language],
    });
  }

  @Get('page.js')
  @Permit('anyone')
  @Header('content-type', 'text/javascript')
  script() {
    return readFile(new URL('dist/page.js', PAGE_FOLDER), 'utf8');
  }

  @Get('webauthn.js')
  @Permit('anyone')
  @Header('content-type', 'text/javascript')
  library() {
    return readFile(LIBRARY_BUNDLE, 'utf8');
  }
}
