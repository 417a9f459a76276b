export {};

declare module '@/navigation/routes' {
  interface RootParamList {
    Training: undefined;
    TrainingContent: { assignmentId: string };
    TrainingQuiz: { assignmentId: string };
    TrainingModules: undefined;
    TrainingModule: { moduleId: string };
    /** Without `moduleId`, the form creates a module. */
    TrainingModuleForm: { moduleId: string } | undefined;
    AssignTraining: { moduleId: string };
  }
}
