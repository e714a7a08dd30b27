import { publishDefaultFlaggedList } from '../src/products/editFlaggedList';
import { finishRescoring } from '../src/products/rescoring';
import { runOperatorScript } from './runOperatorScript';

runOperatorScript(async () => {
  const { version, additives, editedIds } = await publishDefaultFlaggedList(Date.now());
  console.log(
    `The flagged list is at version ${version} with ${additives.length} entries.`,
    `Admin edits and removals kept: ${editedIds.length}.`,
  );
  await finishRescoring(({ checkedCount, candidateCount, changedCount }) =>
    console.log(
      `Re-scoring: ${checkedCount} of ${candidateCount} checked, ${changedCount} changed.`,
    ),
  );
});
