import { GCProfiler, getHeapStatistics } from 'node:v8';

// Loaded into a child process ahead of its entry point, to tell the parent what the child has used.

export interface Gauges {
  cpuMs: number;
  /** JavaScript heap, including what has been collected since. Only the difference of two readings counts. */
  allocatedBytes: number;
  peakResidentBytes: number;
}

const collections = new GCProfiler();
let collectedBytes = 0;

// Sampled, since the system's own peak starts from the parent's.
let peakResidentBytes = 0;
setInterval(() => (peakResidentBytes = Math.max(peakResidentBytes, process.memoryUsage.rss())), 25).unref();

function readGauges(): Gauges {
  for (const { beforeGC, afterGC } of collections.stop()?.statistics ?? []) {
    collectedBytes += beforeGC.heapStatistics.usedHeapSize - afterGC.heapStatistics.usedHeapSize;
  }
  collections.start();
  const { userCPUTime, systemCPUTime } = process.resourceUsage();
  return {
    cpuMs: (userCPUTime + systemCPUTime) / 1000,
    allocatedBytes: collectedBytes + getHeapStatistics().used_heap_size,
    peakResidentBytes,
  };
}

process.on('message', () => process.send?.(readGauges()));
// A run that is interrupted leaves no server behind.
process.on('disconnect', () => process.exit(1));
process.channel?.unref();
