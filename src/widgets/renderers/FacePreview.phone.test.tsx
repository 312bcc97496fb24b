import { render, screen } from "@testing-library/react-native";
import { Text, View } from "react-native";

import { EXAMPLE_NOW, EXAMPLE_CONTEXT, exampleData } from "@/scripts/widgets/example";
import { statesOf } from "@/scripts/widgets/states";

import { androidBox, USUAL_BOXES } from "../boxes";
import { contentOf } from "../faces/face";
import FacePreview from "./FacePreview";

const BOXES = [USUAL_BOXES.small, USUAL_BOXES.medium, androidBox(338, 276, 1.3)];

test.each(statesOf(exampleData(), EXAMPLE_NOW, EXAMPLE_CONTEXT))(
  "the preview has the face's text and links: $kind, $name",
  (state) => {
    for (const box of BOXES) {
      const face = state.face(box);
      render(<FacePreview face={face} box={box} scheme="light" folder="file:///widgets/" />);
      const text = screen
        .UNSAFE_getAllByType(Text)

        .map(({ props }) => props.children);
      const links = screen.UNSAFE_getAllByType(View).flatMap(({ props }) => props.testID ?? []);
      expect({ text, links }).toEqual(contentOf(face));
      expect(screen.getByLabelText(new RegExp(`^${face.label}\\. .`))).toBeTruthy();
    }
  },
);
