import {readFileSync} from 'node:fs';
import {TICK_MS} from 'src/domain/defence/constants';
import type {SharedFlow} from 'src/domain/schema/flowSchema';
import {parseShareFile} from 'src/domain/share-file/parseShareFile';
import {
  simulateFlow,
  type Simulation,
} from 'src/domain/simulation/simulateFlow';
import {getTeamAt} from 'src/domain/timeline/possession';
import {sampleTrack} from 'src/domain/timeline/track';

const DECIMAL_COUNT = 5;

function readFlow(filePath: string): SharedFlow {
  const bytes = readFileSync(filePath);
  const result = parseShareFile(bytes.toString('utf8'), bytes.length);
  if (!result.isValid) {
    throw new Error(result.message);
  }
  if (result.file.format !== 'paralela.flow') {
    throw new Error(`format "${result.file.format}" is not "paralela.flow"`);
  }
  return result.file.flow;
}

function buildFrame(
  flow: SharedFlow,
  simulation: Simulation,
  tickIndex: number,
): object {
  const tMs = tickIndex * TICK_MS;
  const pieces = flow.pieces.map(piece => {
    const {x, y} = sampleTrack(simulation.tracks[piece.id], tMs);
    const markId = simulation.marks[piece.id]?.[tickIndex];
    return {
      x: Number(x.toFixed(DECIMAL_COUNT)),
      y: Number(y.toFixed(DECIMAL_COUNT)),
      team: getTeamAt(simulation.timeline, piece, tMs),
      markedPieceIndex: markId
        ? flow.pieces.findIndex(({id}) => id === markId)
        : null,
    };
  });
  return {tMs, pieces};
}

function buildReport(flow: SharedFlow): object {
  const simulation = simulateFlow(flow);
  const frameCount = Math.ceil(simulation.durationMs / TICK_MS) + 1;
  return {
    title: flow.title,
    durationMs: simulation.durationMs,
    // An action at or after the first impossible one has null times.
    actions: flow.actions.map((_, index) => ({
      computedStartMs:
        simulation.timeline.actions[index]?.computedStartMs ?? null,
      computedEndMs: simulation.timeline.actions[index]?.computedEndMs ?? null,
    })),
    frames: Array.from({length: frameCount}, (_, tickIndex) =>
      buildFrame(flow, simulation, tickIndex),
    ),
  };
}

const filePaths = process.argv.slice(2);
if (filePaths.length === 0) {
  console.error('Usage: npm run --silent simulate -- FILE...');
  process.exitCode = 2;
}
for (const filePath of filePaths) {
  try {
    console.log(JSON.stringify(buildReport(readFlow(filePath))));
  } catch (error) {
    console.log(JSON.stringify({error: (error as Error).message}));
    process.exitCode = 1;
  }
}
