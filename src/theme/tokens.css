@import "tailwindcss";
@import "uniwind";

@source "..";

/* Components compose these class names from a `ColorToken`, so the scanner cannot see them. */
@source inline("{bg,text,border}-{teal,violet,orange,green,amber,blue,pink,red}-{solid,edge,tint,text}");
@source inline("{bg,text}-{canvas,card,foreground,muted,fill,border,outline,highlight,white}");

@theme static {
  --color-white: #ffffff;
  --color-teal-solid: #0d7c82;
  --color-teal-edge: #075256;
  --color-violet-solid: #7f4ad6;
  --color-violet-edge: #532d94;
  --color-orange-solid: #c24d18;
  --color-orange-edge: #82310d;
  --color-green-solid: #1e8047;
  --color-green-edge: #11532c;
  --color-amber-solid: #96670a;
  --color-amber-edge: #624205;
  --color-blue-solid: #1a72c7;
  --color-blue-edge: #104b85;
  --color-pink-solid: #c63575;
  --color-pink-edge: #85204d;
  --color-red-solid: #cc3339;
  --color-red-edge: #881e23;

  --radius-chip: 9px;
  --radius-tile: 12px;
  --radius-control: 14px;
  --radius-card: 18px;
  --radius-sheet: 26px;
}

@layer theme {
  :root {
    @variant light {
      --color-canvas: #f2f2f5;
      --color-card: #ffffff;
      --color-foreground: #16161b;
      --color-muted: #65656f;
      --color-fill: #e8e8ed;
      --color-border: #e4e4e9;
      --color-outline: #8a8a94;
      --color-highlight: #ffe9a3;
      --color-teal-tint: #dbf0f0;
      --color-teal-text: #0a5d62;
      --color-violet-tint: #eee6fb;
      --color-violet-text: #5e35a3;
      --color-orange-tint: #fce8dc;
      --color-orange-text: #913a12;
      --color-green-tint: #def1e5;
      --color-green-text: #175f35;
      --color-amber-tint: #fbefcf;
      --color-amber-text: #714d05;
      --color-blue-tint: #e0edfb;
      --color-blue-text: #15579a;
      --color-pink-tint: #fbe3ed;
      --color-pink-text: #932455;
      --color-red-tint: #fce3e4;
      --color-red-text: #9c2429;
    }

    @variant dark {
      --color-canvas: #141418;
      --color-card: #222228;
      --color-foreground: #f6f6f8;
      --color-muted: #a5a5b0;
      --color-fill: #303038;
      --color-border: #34343d;
      --color-outline: #84848f;
      --color-highlight: #5c4a12;
      --color-teal-tint: #17383a;
      --color-teal-text: #84d5d9;
      --color-violet-tint: #31274a;
      --color-violet-text: #c8adf8;
      --color-orange-tint: #41291d;
      --color-orange-text: #f7b08c;
      --color-green-tint: #1b3626;
      --color-green-text: #8cd6a9;
      --color-amber-tint: #3b3015;
      --color-amber-text: #ecc870;
      --color-blue-tint: #1c3046;
      --color-blue-text: #92c6f8;
      --color-pink-tint: #402332;
      --color-pink-text: #f5a5c7;
      --color-red-tint: #432225;
      --color-red-text: #f6a6a9;
    }
  }
}
