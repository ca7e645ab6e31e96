#pragma once

#include <cstdint>

#include "bass/bass_meter.h"
#include "features/feature_extractor.h"
#include "features/measurements.h"
#include "input/pcm_sequencer.h"
#include "melody/melody_tracker.h"
#include "pcm_chunk.h"

namespace tunefelt {

// The first pass, which reduces PCM to Measurements as it arrives and keeps no audio.
class MeasurementPipeline {
 public:
  MeasurementPipeline();
  MeasurementPipeline(const MeasurementPipeline&) = delete;
  MeasurementPipeline& operator=(const MeasurementPipeline&) = delete;

  // `chunk` is valid and not empty.
  void appendChunk(const PcmChunk& chunk) { sequencer_.appendChunk(chunk); }

  Measurements finishMeasurement();

  // Media time of the end of the audio appended so far.
  [[nodiscard]] std::int64_t getEndTimeMs() const { return sequencer_.getEndTimeUs() / 1000; }

 private:
  FeatureExtractor featureExtractor_;
  MelodyTracker melodyTracker_;
  BassMeter bassMeter_;
  PcmSequencer sequencer_;
};

}  // namespace tunefelt
