import path from 'node:path';
import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';
import { chunk } from 'es-toolkit';
import { globSync } from 'tinyglobby';
import { z } from 'zod';

import { getEmulatorAdminApp } from '../../dev/emulatorAdminApp';
import { createDevServerServices } from '../../dev/fakes/createDevServerServices';
import { ensureEmulatorStack } from '../../dev/launcher/emulatorStack';
import { reloadFunctions } from '../../dev/launcher/functionsEmulator';
import { ensurePreviewServer } from '../../dev/launcher/metro';
import { getPortOffset } from '../../dev/launcher/ports';
import { reseedStack } from '../../dev/launcher/reseedStack';
import { uploadRules } from '../../dev/launcher/resetStack';
import { TEST_LOGINS } from '../../dev/testLogins';
import { runCommand } from '../../scripts/runCommand';
import { captureScene } from './captureScene';
import { writeContactSheet } from './contactSheet';
import { buildPreviewBundle, getLaunchOptions, PHONE_CONTEXT } from './preview';
import type { Scene } from './scene';

const IMAGES_PER_SHEET = 4;
const MAX_ERROR_LENGTH = 400;

const optionsSchema = z.object({
  width: z.coerce.number().int().min(240).max(600).default(PHONE_CONTEXT.viewport.width),
  scale: z.coerce.number().min(1).max(3).default(1),
  appearance: z.enum(['light', 'dark']).array().default(['light', 'dark']),
});

function parseCommandLine() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      width: { type: 'string' },
      scale: { type: 'string' },
      appearance: { type: 'string', multiple: true },
    },
  });
  const result = optionsSchema.safeParse(values);
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return { ...result.data, pattern: new RegExp(positionals.join('|'), 'i') };
}

/** Returns the scenes whose `{file name}/{scene name}` matches `pattern`. */
function findScenes(pattern: RegExp) {
  return globSync('scenes/*.ts', { cwd: __dirname, absolute: true }).flatMap((filePath) => {
    const scenes: Scene[] = require(filePath).scenes;
    return scenes.filter(({ name }) => pattern.test(`${path.parse(filePath).name}/${name}`));
  });
}

async function prepareStack(portOffset: number) {
  await Promise.all([uploadRules(portOffset), reloadFunctions(portOffset)]);
  const { users } = createDevServerServices(getEmulatorAdminApp(portOffset)).collections;
  const isSeeded = (await users.doc(TEST_LOGINS.diver.userId).get()).exists;
  if (!isSeeded) await reseedStack(portOffset);
}

async function main() {
  const { pattern, width, scale, appearance: colorSchemes } = parseCommandLine();
  const scenes = findScenes(pattern);
  if (scenes.length === 0) throw new Error(`No scene matches ${pattern}.`);

  const portOffset = getPortOffset('dev');
  const servers = await Promise.all([ensureEmulatorStack(portOffset), ensurePreviewServer()]);
  await Promise.all([prepareStack(portOffset), buildPreviewBundle()]);

  const browser = await chromium.launch(getLaunchOptions());
  const viewport = { ...PHONE_CONTEXT.viewport, width };
  const outputDirectory = path.join('screenshots', String(width));
  const captureOptions = { portOffset, colorSchemes, outputDirectory, viewport, deviceScaleFactor: scale };
  let errorCount = 0;

  for (const sheetScenes of chunk(scenes, IMAGES_PER_SHEET / colorSchemes.length)) {
    const sheetImagePaths = [];
    for (const scene of sheetScenes) {
      const { imagePaths, errors } = await captureScene(browser, scene, captureOptions);
      for (const error of errors) console.error(`${scene.name}: ${error.slice(0, MAX_ERROR_LENGTH)}`);
      errorCount += errors.length;
      sheetImagePaths.push(...imagePaths);
    }
    const sceneNames = sheetScenes.map(({ name }) => name);
    const sheetPath = path.join(outputDirectory, `sheet-${sceneNames[0]}.png`);
    await writeContactSheet(sheetImagePaths, viewport, sheetPath);
    console.log(`${sheetPath}: ${sceneNames.join(', ')}`);
  }

  await Promise.all([browser.close(), ...servers.map((server) => server.stop())]);
  process.exit(errorCount === 0 ? 0 : 1);
}

runCommand(main);
