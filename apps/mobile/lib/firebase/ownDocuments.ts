import {
  addDoc,
  collection,
  deleteDoc,
  doc,
  serverTimestamp,
  setDoc,
  updateDoc,
  type Firestore,
} from "firebase/firestore";
import type { OwnDocuments } from "../backend";

export const ownDocuments = (db: Firestore): OwnDocuments => ({
  editProfile: (userId, edit) => updateDoc(doc(db, "profiles", userId), edit),
  saveDevice: (userId, deviceId, device) =>
    setDoc(doc(db, "profiles", userId, "devices", deviceId), {
      ...device,
      updatedAt: serverTimestamp(),
    }),
  removeDevice: (userId, deviceId) => deleteDoc(doc(db, "profiles", userId, "devices", deviceId)),
  async recordUsage(userId, events, expiresAt) {
    const batch = { events, createdAt: serverTimestamp(), expiresAt: new Date(expiresAt) };
    await addDoc(collection(db, "profiles", userId, "usage"), batch);
  },
  markNoticeRead: (noticeId) =>
    updateDoc(doc(db, "notices", noticeId), { readAt: serverTimestamp() }),
});
