import { useState } from 'react';
import { listWatchLabels } from '../db/histories';
import { pickFile } from '../device/pickFile';
import { addWatches } from '../documents/import/addWatches';
import type { Conventions } from '../documents/import/conventions';
import { previewImport, type ImportPreview } from '../documents/import/preview';
import { readTable, type Refusal, type Table } from '../documents/import/table';
import { appStore } from './appStore';
import { useProgress } from './useProgress';

export interface ChosenFile {
  name: string;
  table: Table;
  answers: Conventions;
  /** Questions stay on screen once answered, so that an answer can be changed. */
  asked: ImportPreview['questions'];
  preview: ImportPreview;
}

/** The steps of an import. Nothing is written before `add`. */
export function useCsvImport() {
  const [progress, run] = useProgress();
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const [file, setFile] = useState<ChosenFile | null>(null);

  async function show(chosen: Omit<ChosenFile, 'preview'>) {
    const preview = await run(async (onProgress) => {
      const owned = await appStore().read(listWatchLabels);
      return previewImport(chosen.table, {
        answers: chosen.answers,
        owned,
        thisYear: new Date().getFullYear(),
        onProgress,
      });
    });
    setFile({ ...chosen, asked: { ...chosen.asked, ...preview.questions }, preview });
  }

  return {
    progress,
    refusal,
    file,
    async choose() {
      const picked = await pickFile();
      if (!picked) return;
      setFile(null);
      const table = await readTable(picked);
      setRefusal('cause' in table ? table : null);
      if (!('cause' in table)) await show({ name: picked.name, table, answers: {}, asked: {} });
    },
    async answer(answers: Conventions) {
      if (file && progress === null) await show({ ...file, answers: { ...file.answers, ...answers } });
    },
    async add({ watches }: ImportPreview) {
      await run((onProgress) => appStore().write((tx) => addWatches(tx, watches, onProgress)));
      setFile(null);
    },
  };
}
