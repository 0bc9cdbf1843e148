import { mkdirSync, rmSync } from 'node:fs';
import { checkAutolinking, checkCodegen } from './nativeChecks/nativeModules';
import { OUTPUT_DIRECTORY, PLATFORMS } from './nativeChecks/project';
import { checkReleaseBundle } from './nativeChecks/releaseBundle';
import { checkScoreCardContract } from './nativeChecks/scoreCardContract';
import { checkSourceSyntax, checkXmlSyntax } from './nativeChecks/syntax';
import {
  checkXcodeFiles,
  checkXcodeFonts,
  checkXcodeReferences,
} from './nativeChecks/xcodeProject';

function runCheck(description: string, check: () => void): void {
  try {
    check();
    console.log(`✓ ${description}`);
  } catch (error) {
    console.error(`✗ ${description}\n${String(error)}`);
    process.exitCode = 1;
  }
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

runCheck('Swift and Kotlin sources parse', checkSourceSyntax);
runCheck('Property lists and XML resources parse', checkXmlSyntax);
runCheck('The Xcode project has no dangling reference', checkXcodeReferences);
runCheck('The Xcode project matches the files on disk', checkXcodeFiles);
runCheck('Each Xcode target registers the fonts that it bundles', checkXcodeFonts);
runCheck("ScoreCardAttributes matches the server's card payload", checkScoreCardContract);
runCheck('Native libraries are autolinked on both platforms', checkAutolinking);
runCheck('Codegen passes and the Turbo Modules implement their specs', checkCodegen);
for (const platform of PLATFORMS) {
  runCheck(`The ${platform} release bundle has no dev code and compiles to Hermes bytecode`, () =>
    checkReleaseBundle(platform),
  );
}
