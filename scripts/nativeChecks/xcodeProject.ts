import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { parse } from '@bacons/xcode/json';
import { z } from 'zod';
import { listNativeFiles, readText } from './project';

const PROJECT_FILE_PATH = 'ios/Draftside.xcodeproj/project.pbxproj';
const FONTS_DIRECTORY = 'assets/fonts';
const OBJECT_ID_PATTERN = /\b[0-9A-F]{24}\b/g;

const objectIdsSchema = z.array(z.string()).default([]);
const objectSchema = z.object({
  isa: z.string(),
  path: z.string().default(''),
  sourceTree: z.string().default(''),
  mainGroup: z.string().default(''),
  fileRef: z.string().default(''),
  productName: z.string().default(''),
  children: objectIdsSchema,
  buildPhases: objectIdsSchema,
  files: objectIdsSchema,
});
const projectSchema = z.object({
  rootObject: z.string(),
  objects: z.record(z.string(), objectSchema),
});

function readProject() {
  const { rootObject, objects } = projectSchema.parse(parse(readText(PROJECT_FILE_PATH)));

  function getObject(id: string) {
    const object = objects[id];
    assert(object, `${PROJECT_FILE_PATH} has no object with id "${id}"`);
    return object;
  }

  function listFileEntries(id: string, directory: string): [id: string, filePath: string][] {
    const object = getObject(id);
    const objectPath = path.join(directory, object.path);
    if (object.isa === 'PBXGroup') {
      return object.children.flatMap(childId => listFileEntries(childId, objectPath));
    }
    return object.sourceTree === '<group>' ? [[id, objectPath]] : [];
  }

  const filePathById = new Map(listFileEntries(getObject(rootObject).mainGroup, 'ios'));
  const targets = Object.values(objects)
    .filter(({ isa }) => isa === 'PBXNativeTarget')
    .map(({ productName, buildPhases }) => ({
      infoPlistPath: `ios/${productName}/Info.plist`,
      filePaths: buildPhases
        .flatMap(phaseId => getObject(phaseId).files)
        .flatMap(buildFileId => filePathById.get(getObject(buildFileId).fileRef) ?? []),
    }));
  return { filePaths: [...filePathById.values()], targets };
}

export function checkXcodeReferences(): void {
  const projectText = readText(PROJECT_FILE_PATH);
  const { objects } = projectSchema.parse(parse(projectText));
  const danglingIds = projectText.match(OBJECT_ID_PATTERN)?.filter(id => !(id in objects));
  assert.deepEqual(danglingIds, []);
}

export function checkXcodeFiles(): void {
  const { filePaths, targets } = readProject();
  const builtPaths = targets.flatMap(target => target.filePaths);
  const fontPaths = readdirSync(FONTS_DIRECTORY)
    .filter(isFont)
    .map(name => `${FONTS_DIRECTORY}/${name}`);

  const missingFileErrors = filePaths
    .filter(filePath => !filePath.startsWith('ios/Pods/') && !existsSync(filePath))
    .map(filePath => `${filePath} does not exist`);
  const unbuiltFileErrors = [...listNativeFiles('.swift', '.mm', '.xcprivacy'), ...fontPaths]
    .filter(filePath => !builtPaths.includes(filePath))
    .map(filePath => `${filePath} belongs to no target`);
  assert.deepEqual([...missingFileErrors, ...unbuiltFileErrors], []);
}

export function checkXcodeFonts(): void {
  const errors = readProject().targets.flatMap(({ infoPlistPath, filePaths }) =>
    filePaths
      .filter(isFont)
      .filter(fontPath => !readText(infoPlistPath).includes(path.basename(fontPath)))
      .map(fontPath => `UIAppFonts in ${infoPlistPath} omits ${fontPath}`),
  );
  assert.deepEqual(errors, []);
}

function isFont(filePath: string): boolean {
  return filePath.endsWith('.ttf');
}
