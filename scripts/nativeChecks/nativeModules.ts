import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { z } from 'zod';
import {
  listNativeFiles,
  OUTPUT_DIRECTORY,
  PLATFORMS,
  readJson,
  readText,
  runReactNativeScript,
} from './project';

const packageSchema = z.object({
  dependencies: z.record(z.string(), z.string()),
  codegenConfig: z.object({
    name: z.string(),
    ios: z.object({ modulesProvider: z.record(z.string(), z.string()) }),
  }),
});
const cliConfigSchema = z.object({
  dependencies: z.record(z.string(), z.object({ platforms: z.record(z.string(), z.unknown()) })),
});

function isNativeLibrary(packageName: string): boolean {
  const fileNames = readdirSync(`node_modules/${packageName}`);
  return packageName !== 'react-native' && fileNames.some(name => name.endsWith('.podspec'));
}

export function checkAutolinking(): void {
  const { dependencies } = readJson('package.json', packageSchema);
  const cliConfig = cliConfigSchema.parse(JSON.parse(runReactNativeScript('cli.js', ['config'])));
  for (const packageName of Object.keys(dependencies).filter(isNativeLibrary)) {
    for (const platform of PLATFORMS) {
      const linkConfig = cliConfig.dependencies[packageName]?.platforms[platform];
      assert(linkConfig, `${packageName} is not autolinked on ${platform}`);
    }
  }
}

function readWithoutLineBreaks(filePath: string): string {
  return readText(filePath).replace(/\s+/g, ' ');
}

function checkModuleMethods(specHeader: string, moduleName: string, className: string): void {
  const protocol = new RegExp(`@protocol Native${moduleName}Spec .*?@end`).exec(specHeader);
  const signatures = protocol?.[0].match(/- \([^;]+/g);
  assert(signatures, `Codegen generated no methods for module ${moduleName}`);

  const [filePath] = listNativeFiles(`/${className}.mm`);
  assert(filePath, `${className}.mm does not exist`);
  const implementation = readWithoutLineBreaks(filePath);
  for (const signature of signatures) {
    assert(implementation.includes(`${signature} {`), `${filePath} does not define ${signature}`);
  }
}

export function checkCodegen(): void {
  const { name, ios } = readJson('package.json', packageSchema).codegenConfig;
  const outputPath = `${OUTPUT_DIRECTORY}/codegen`;
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${outputPath}`,
  ]);

  const specHeader = readWithoutLineBreaks(
    `${outputPath}/build/generated/ios/ReactCodegen/${name}/${name}.h`,
  );
  for (const [moduleName, className] of Object.entries(ios.modulesProvider)) {
    checkModuleMethods(specHeader, moduleName, className);
  }
}
