import { uploadPicture } from "@banquette/domain/setup/venue/uploadPicture";
import { handle } from "../../runner/handler";

export const uploadPictureHandler = handle(uploadPicture, { read: () => Promise.resolve(null) });
