#!/usr/bin/env bash
# Renders the PNG files in this directory from mark.svg. Requires Chromium and ImageMagick.
set -euo pipefail
cd "$(dirname "$0")"

temp_directory=$(mktemp -d)
trap 'rm -r "$temp_directory"' EXIT
mark_path="$temp_directory/mark.png"

# Renders at 3x. The window is oversized because the headless viewport is smaller than the window.
chromium --headless --no-sandbox --hide-scrollbars --default-background-color=00000000 \
  --force-device-scale-factor=3 --window-size=1280,1280 \
  --screenshot="$mark_path" "file://$PWD/mark.svg"
convert "$mark_path" -crop 3072x3072+0+0 +repage "$mark_path"

# Arguments: output path, mark.svg's scaled size in px, canvas size in px, then convert options.
render_icon() {
  local output_path=$1 mark_size=$2 canvas_size=$3
  shift 3
  convert "$mark_path" -filter Box -resize "${mark_size}x${mark_size}" \
    -background none -gravity center -extent "${canvas_size}x${canvas_size}" \
    "$@" -depth 8 -strip -quality 95 "$output_path"
}

white_fill=(-channel RGB -evaluate set 100% +channel -define png:color-type=6)

render_icon icon.png 1024 1024 -background '#1C1917' -alpha remove -alpha off
render_icon splash-icon.png 1024 1024
# At 720 px the mark fits Android's safe zone, a circle 66/108 of the canvas wide.
render_icon adaptive-icon.png 720 1024
render_icon monochrome-icon.png 720 1024 "${white_fill[@]}"
# At 120 px the flame is 86 px high, which leaves the 4 px margin of a status bar icon.
render_icon notification-icon.png 120 96 "${white_fill[@]}"
