#!/usr/bin/env bash
# Generates the WAV files in this directory. Requires sox, festival and festvox-us-slt-hts.
set -euo pipefail
cd "$(dirname "$0")"

temp_directory=$(mktemp -d)
trap 'rm -r "$temp_directory"' EXIT

# -R seeds the dither, so the output is reproducible.
export SOX_OPTS=-R
SAMPLE_RATE=44100
output_format=(-r "$SAMPLE_RATE" -c 1 -b 16)

# Frequencies in Hz. The notes are in G major, above the bass roll-off of a phone speaker.
G5=784 A5=880 B5=988 D6=1175 G6=1568

# Writes a mallet tone of four harmonics. Higher harmonics are quieter and decay faster.
# Arguments: output path, frequency in Hz, onset in ms, duration in ms.
synthesize_note() {
  local output_path=$1 frequency=$2 onset_ms=$3 duration_ms=$4
  local amplitudes=(0.5 0.2 0.08 0.06) mix_inputs=() harmonic
  for harmonic in 1 2 3 4; do
    local harmonic_path="$temp_directory/harmonic-$harmonic.wav"
    local decay_samples="$((duration_ms * SAMPLE_RATE * 2 / (harmonic + 1) / 1000))s"
    # The two linear fades and the half-sine fade multiply into a steep decay that ends at zero.
    sox -r "$SAMPLE_RATE" -n "$harmonic_path" synth "$decay_samples" sine $((frequency * harmonic)) \
      fade t 0 -0 "$decay_samples" fade t 0 -0 "$decay_samples" fade h 0 -0 "$decay_samples"
    mix_inputs+=(-v "${amplitudes[harmonic - 1]}" "$harmonic_path")
  done
  sox -m "${mix_inputs[@]}" "$output_path" fade h 0.003 pad "$((onset_ms * SAMPLE_RATE / 1000))s"
}

# Arguments: output path, peak level in dBFS, then one frequency:onset_ms:duration_ms per note.
generate_tone() {
  local output_path=$1 peak_dbfs=$2
  shift 2
  local note_paths=() note frequency onset_ms duration_ms
  for note in "$@"; do
    IFS=: read -r frequency onset_ms duration_ms <<<"$note"
    local note_path="$temp_directory/note-$frequency-$onset_ms.wav"
    synthesize_note "$note_path" "$frequency" "$onset_ms" "$duration_ms"
    note_paths+=("$note_path")
  done
  # sox rejects --combine mix with a single input.
  local combine_method=mix
  if (($# == 1)); then combine_method=concatenate; fi
  sox --combine "$combine_method" "${note_paths[@]}" "${output_format[@]}" "$output_path" \
    gain -n "$peak_dbfs"
}

# Writes <word>.wav, trimmed and normalized to an RMS level of -18 dBFS.
generate_word() {
  local word=$1 rms_dbfs
  local raw_path="$temp_directory/raw.wav" trimmed_path="$temp_directory/trimmed.wav"
  text2wave -eval '(voice_cmu_us_slt_arctic_hts)' -o "$raw_path" <<<"$word."
  sox "$raw_path" -b 32 "$trimmed_path" gain -n -6 rate "$SAMPLE_RATE" \
    highpass 160 equalizer 2800 1q 4 gain -n -3 \
    reverse silence 1 0.005 -42d fade h 0.03 \
    reverse silence 1 0.005 -54d fade h 0.005
  rms_dbfs=$(sox "$trimmed_path" -n stats 2>&1 | awk '/^RMS lev dB/ { print $4 }')
  sox "$trimmed_path" "${output_format[@]}" "$word.wav" gain "$(awk "BEGIN { print -18 - $rms_dbfs }")"
}

generate_tone rep.wav -6 $G5:0:85
generate_tone past-goal.wav -1.5 $G5:0:140 $D6:0:180 $G6:0:160
generate_tone goal.wav -1.5 $D6:0:300 $G6:110:560
generate_tone set-start.wav -1.5 $A5:0:560 $D6:0:680
generate_tone set-done.wav -1.5 $D6:0:220 $B5:100:260 $G5:200:560
generate_tone session-done.wav -1.5 $G5:0:400 $B5:100:400 $D6:200:450 $G6:320:640 $G5:320:600

for word in three two one; do
  generate_word "$word"
done
