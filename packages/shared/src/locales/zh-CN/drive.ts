import type { drive as english } from "../en/drive";

export const drive: typeof english = {
  text: {},
  errors: {
    drive_name_taken: "此文件夹中已有同名项目。",
    drive_not_a_file: "请选择文件，而不是文件夹。",
    drive_not_a_folder: "请选择文件夹，而不是文件。",
    drive_too_deep: "文件夹层级过深。",
    drive_root_is_fixed: "不能对整个空间执行此操作。",
    drive_contains_protected_items: "此文件夹中有你无权删除或移动的内容。",
    drive_move_into_itself: "不能把文件夹移到它自身之中。",
    drive_move_raises_rights: "不能移到会使你获得更多权限的文件夹。",
    drive_parent_in_trash: "它所在的文件夹也在回收站中，请先还原该文件夹。",
    drive_flag_not_held: "只能授予或收回你对此项及其中全部内容都拥有的权限。",
    drive_duplicate_grantee: "每个人员或部门只能列出一次。",
    drive_too_many_grants: "共享对象过多，请改为共享给他们所在的部门。",
    drive_duplicate_category: "已有同名的分类。",
    drive_unknown_attribute_value: "请从该分类的可选值中选择。",
    drive_version_type_differs: "新版本的文件类型必须与原文件相同。",
    drive_content_mismatch: "文件在上传过程中被更改或损坏，请重试。",
    drive_space_not_empty:
      "该部门的云盘中仍有文件，请先移走或删除，并清空回收站。"
  }
};
