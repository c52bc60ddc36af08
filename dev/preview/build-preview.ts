import { once } from 'node:events';
import { copyFileSync, mkdirSync, readdirSync, renameSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import process from 'node:process';
import { spawnExpo } from './expo-cli';
import { getPreviewDirectory } from './preview-directory';
import '../../scripts/build-page-script';

const STALE_BUNDLE_AGE_MS = 60 * 60 * 1000;

function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter(name => statSync(path.join(directory, name)).isFile());
}

/** Each file is replaced atomically and index.html last, so a concurrent build or test always sees a complete app. */
function publishBuild(exportDirectory: string, outputDirectory: string): void {
  const fileNames = [...listFiles(exportDirectory).filter(name => name !== 'index.html'), 'index.html'];
  const temporaryPath = path.join(outputDirectory, `.${process.pid}.tmp`);
  for (const name of fileNames) {
    const outputPath = path.join(outputDirectory, name);
    mkdirSync(path.dirname(outputPath), { recursive: true });
    copyFileSync(path.join(exportDirectory, name), temporaryPath);
    renameSync(temporaryPath, outputPath);
  }
}

function deleteStaleBundles(outputDirectory: string): void {
  const bundleDirectory = path.join(outputDirectory, '_expo');
  listFiles(bundleDirectory)
    .map(name => path.join(bundleDirectory, name))
    .filter(bundlePath => Date.now() - statSync(bundlePath).mtimeMs > STALE_BUNDLE_AGE_MS)
    .forEach(bundlePath => rmSync(bundlePath, { force: true }));
}

async function buildPreview(): Promise<void> {
  // Expo empties its output directory and requires it to be inside the project.
  const exportDirectory = path.join(__dirname, '.expo', `export-${process.pid}`);
  const outputDirectory = getPreviewDirectory();
  try {
    const [exitCode] = await once(spawnExpo(['export', '--platform', 'web', '--output-dir', exportDirectory, __dirname]), 'exit');
    if (exitCode !== 0) {
      process.exitCode = 1;
      return;
    }
    publishBuild(exportDirectory, outputDirectory);
    deleteStaleBundles(outputDirectory);
    console.log(`Built the preview in ${outputDirectory}`);
  }
  finally {
    rmSync(exportDirectory, { recursive: true, force: true });
  }
}

void buildPreview();
